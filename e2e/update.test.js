import assert from 'node:assert/strict';
import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { WEB_ROOT } from '../server/src/cli/serve.js';
import {
  makeFolder,
  removeFolder,
  startTestServer,
} from '../server/test/support/server.js';
import { eventually, setUp } from './support/index.js';

const replaceIn = async (file, from, to) =>
  writeFile(file, (await readFile(file, 'utf8')).replace(from, to));

test('a new build shows on the next reload, and then opens offline', async t => {
  const webRoot = await makeFolder();
  await cp(WEB_ROOT, webRoot, {
    recursive: true,
    filter: file => !/\.(br|gz)$/.test(file),
  });
  const server = await startTestServer({ webRoot });
  const { openPhone } = await setUp(t, { server });
  t.after(() => server.close().then(() => removeFolder(webRoot)));
  const phone = await openPhone({ as: null });
  const { page } = phone;
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await replaceIn(path.join(webRoot, 'index.html'), '<body>', '<body>Newer');
  await replaceIn(
    path.join(webRoot, 'service-worker.js'),
    /"version":"\w+"/,
    '"version":"newer"',
  );
  await phone.reload();
  await phone.see('Newer');

  await page.evaluate(() =>
    navigator.serviceWorker.ready.then(worker => worker.update()),
  );
  await eventually(async () =>
    assert.deepEqual(await page.evaluate(() => caches.keys()), ['newer']),
  );
  await phone.goOffline();
  await phone.reload();
  await phone.see('Newer');
  await phone.button('Sign in').waitFor();
});
