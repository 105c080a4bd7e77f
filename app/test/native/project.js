// What the app's code asks of the native projects, and how to read their files.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fonts } from '../../src/theme/tokens';

/** Paths are given from the app's folder. */
export const fromApp = (...parts) => path.resolve(__dirname, '../..', ...parts);

export const inLibrary = (...parts) => fromApp('../node_modules', ...parts);

export const read = (...parts) => readFileSync(fromApp(...parts), 'utf8');

export const filesUnder = (folder, pattern) =>
  readdirSync(fromApp(folder), { recursive: true })
    .filter(name => pattern.test(name))
    .map(name => fromApp(folder, name));

export const sorted = names => [...new Set(names)].sort();

/** The first group of every match. */
export const captured = (text, pattern) =>
  sorted([...text.matchAll(pattern)].map(([, group]) => group));

export const phoneFiles = filesUnder('src', /(?<!\.web)\.js$/);

export const phoneCode = phoneFiles.map(file => read(file)).join('\n');

export const appFonts = sorted(Object.values(fonts).map(name => `${name}.ttf`));

/** The installed packages that have native code, by their place in the lock file. */
export const nativeLibraries = Object.keys(
  require('../../../package-lock.json').packages,
)
  .filter(place => /node_modules\/.*react-native/.test(place))
  .filter(place => place !== 'node_modules/react-native')
  .map(place => fromApp('..', place))
  .filter(root => readdirSync(root).some(name => name.endsWith('.podspec')));

const icon = read('assets/icon.svg');

export const mark = {
  outline: captured(icon, / d="([^"]+)"/g)[0],
  ground: captured(icon, /<rect[^>]+fill="([^"]+)"/g)[0],
};
