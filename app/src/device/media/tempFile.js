import { stat } from '@dr.pogodin/react-native-fs';

/** Describes a file that a library wrote, which gives a bare path. */
export const tempFile = async (path, details) => ({
  uri: `file://${path}`,
  bytes: (await stat(path)).size,
  ...details,
});
