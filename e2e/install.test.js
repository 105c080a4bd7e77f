import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { root } from '../scripts/lib/bundle.js';
import { makeFolder, removeFolder } from '../server/test/support/server.js';
import { checkInstalled } from './install/checkInstalled.js';
import { openTerminal } from './install/terminal.js';

const PORT_ON_PAGE = '8443';

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** The page's numbered steps, each with its text and its blocks of commands. Only the port differs. */
async function readSteps() {
  const page = await readFile(join(root, 'docs/operating.md'), 'utf8');
  return page
    .replaceAll(PORT_ON_PAGE, await freePort())
    .split(/^## /m)
    .filter(text => /^\d/.test(text))
    .map(text => ({
      text,
      blocks: [...text.matchAll(/^```sh\n(.*?)^```/gms)].map(
        ([, block]) => block,
      ),
    }));
}

describe('the package from npm pack', () => {
  let folder, prefix, terminal, laterSteps, server;

  async function follow({ text, blocks }) {
    const [, ...job] =
      /sign in as `(.+?)` with the password `(.+?)`. Open (\S+)/.exec(text) ??
      [];
    if (job.length > 0)
      await terminal.run(
        `node "${root}/e2e/install/completeJob.js" ${job.join(' ')}`,
      );
    if (text.includes('Stop the server')) await server.stop();
    for (const block of blocks) {
      if (block.startsWith('fieldjob serve'))
        server = await terminal.start(block);
      else await terminal.run(block);
    }
  }

  before(async () => {
    [folder, prefix] = [await makeFolder(), await makeFolder()];
    terminal = openTerminal(folder, {
      npm_config_prefix: prefix,
      npm_config_prefer_offline: 'true',
      PATH: join(prefix, 'bin') + delimiter + process.env.PATH,
    });
    await terminal.run(
      `(cd "${root}" && npm pack --pack-destination "${folder}")`,
    );
    const [install, ...rest] = await readSteps();
    laterSteps = rest;
    await follow(install);
  });

  after(async () => {
    await server?.stop();
    await Promise.all([folder, prefix].map(removeFolder));
  });

  test('runs the demo and the server, with the browser build and without React Native', () =>
    checkInstalled(terminal, prefix));

  test("does all that the operator's page says", async () => {
    for (const step of laterSteps) await follow(step);

    const saved = name => readFile(join(folder, name), 'utf8');
    assert.match(
      await saved('january.csv'),
      /T-1001,completed,.*Siân Pritchard/,
    );
    assert.equal(
      (await saved('timeline.csv')).match(/sian@example.com,T-1001/g).length,
      4,
    );
    assert.match(
      await saved('T-1001.pdf'),
      /^%PDF.*Visit report T-1001.*%%EOF/s,
    );
    assert.match(
      await terminal.run('fieldjob export submissions'),
      /Customer name: Pat Lee/,
    );
  });
});
