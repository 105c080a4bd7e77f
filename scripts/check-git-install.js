// Installs the last commit from its git URL into an empty folder, and runs it there.
// npm installs the app's tools and builds it on the way, so this is too slow for the tests.
import { delimiter, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { checkInstalled } from '../e2e/install/checkInstalled.js';
import { openTerminal } from '../e2e/install/terminal.js';
import { makeFolder, removeFolder } from '../server/test/support/server.js';
import { root } from './lib/bundle.js';

const folder = await makeFolder();
const packages = join(folder, 'node_modules');
const terminal = openTerminal(folder, {
  PATH: join(packages, '.bin') + delimiter + process.env.PATH,
});
try {
  await terminal.run(
    `npm init --yes && npm install "git+${pathToFileURL(root)}"`,
  );
  await checkInstalled(terminal, packages);
  console.log('Installed from git, and ran the demo and the server.');
} finally {
  await removeFolder(folder);
}
