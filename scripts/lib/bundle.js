import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const root = fileURLToPath(new URL('../..', import.meta.url));
export const appFolder = path.join(root, 'app');

export const { resolve: resolveFromApp } = createRequire(
  path.join(appFolder, 'package.json'),
);

export const packageFolder = name =>
  path.dirname(resolveFromApp(`${name}/package.json`));

/** Runs a build tool quietly. If it fails, prints its own words and exits. */
export const runTool = async (file, args) => {
  try {
    await promisify(execFile)(file, args, {
      cwd: appFolder,
      maxBuffer: Infinity,
    });
  } catch (error) {
    console.error(error.stderr || error.message);
    process.exit(1);
  }
};

/** Makes a release bundle with Metro. `options` are `react-native bundle` flags. */
export const bundle = options =>
  runTool(process.execPath, [
    path.join(packageFolder('react-native'), 'cli.js'),
    'bundle',
    ...Object.entries({ dev: false, ...options }).flatMap(([flag, value]) => [
      `--${flag}`,
      String(value),
    ]),
  ]);
