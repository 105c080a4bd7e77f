import assert from 'node:assert/strict';
import { requester, signIn } from '../../server/test/support/clients.js';

async function checkBrowserBuild(url) {
  const request = requester(url);
  const [, script] = /<script[^>]* src="([^"]+)"/.exec(
    (await request('GET', '/')).body,
  );
  assert.equal((await request('GET', script)).status, 200);
}

async function withServer(terminal, command, check) {
  const server = await terminal.start(command);
  await check(server.url).finally(server.stop);
}

/** Checks an installed `fieldjob`, which is on the terminal's PATH and whose packages are under `folder`. */
export async function checkInstalled(terminal, folder) {
  assert.equal(
    await terminal.run(`find "${folder}" -path '*/node_modules/react*' -prune`),
    '',
  );

  await withServer(terminal, 'fieldjob demo --port 0', async url => {
    await checkBrowserBuild(url);
    const engineer = await signIn(
      url,
      (await requester(url)('GET', '/demo')).body,
    );
    assert.ok((await engineer.pull()).tickets.length > 0);
  });

  await withServer(
    terminal,
    'fieldjob serve --port 0 --data empty',
    async url => {
      await checkBrowserBuild(url);
      assert.equal((await requester(url)('GET', '/demo')).status, 404);
    },
  );
}
