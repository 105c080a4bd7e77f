// Bundles the app for iOS and Android and compiles each with hermesc, as a
// release build does. It needs neither platform's SDK.
import { mkdir, stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { bundle, packageFolder, root, runTool } from './lib/bundle.js';

const PLATFORMS = ['ios', 'android'];

const compilers = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = path.join(
  packageFolder('hermes-compiler'),
  'hermesc',
  compilers[process.platform],
);

const build = async platform => {
  const folder = path.join(root, 'build', platform);
  const script = path.join(folder, 'main.jsbundle');
  const bytecode = path.join(folder, 'main.hbc');

  await mkdir(folder, { recursive: true });
  await bundle({
    platform,
    minify: false,
    'max-workers': Math.ceil(availableParallelism() / PLATFORMS.length),
    'entry-file': 'index.js',
    'bundle-output': script,
    'assets-dest': folder,
  });
  await runTool(hermesc, [
    '-w',
    '-O',
    '-emit-binary',
    '-out',
    bytecode,
    script,
  ]);

  const megabytes = ((await stat(bytecode)).size / 1e6).toFixed(1);
  console.log(`Built ${path.relative(root, bytecode)} (${megabytes} MB)`);
};

await Promise.all(PLATFORMS.map(build));
