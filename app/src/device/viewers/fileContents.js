import { readFile } from '@dr.pogodin/react-native-fs';

export const readText = uri => readFile(uri, 'utf8');

export const readDataUrl = async (uri, mime) =>
  `data:${mime};base64,${await readFile(uri, 'base64')}`;
