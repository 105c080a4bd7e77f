import { spawnSync } from 'node:child_process';
import { root } from './bundle.js';

// True when the command succeeds. Its output goes to the terminal.
export const run = (command, ...args) =>
  spawnSync(command, args, { cwd: root, stdio: 'inherit' }).status === 0;

export const node = (...args) => run(process.execPath, ...args);

// Through the npm that started this script, which needs no shell on Windows.
export const npm = (...args) => node(process.env.npm_execpath, ...args);

export const fail = message => {
  console.error(message);
  process.exit(1);
};
