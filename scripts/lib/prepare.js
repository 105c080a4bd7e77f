import { statSync } from 'node:fs';
import path from 'node:path';
import { fail, node, npm } from './run.js';
import { root } from './bundle.js';

const changedAt = file =>
  statSync(path.join(root, file), { throwIfNoEntry: false })?.mtimeMs ?? 0;

// Installs and builds whatever is missing or out of date.
export const prepare = () => {
  if (
    changedAt('node_modules/.package-lock.json') <
    changedAt('package-lock.json')
  ) {
    console.log('Installing packages. The first time takes a few minutes.');
    if (!npm('ci', '--include=dev'))
      fail('The packages could not be installed.');
  }
  if (!node('scripts/build-web.js')) fail('The browser build failed.');
};
