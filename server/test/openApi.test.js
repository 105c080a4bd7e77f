import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STORED_SCHEMAS } from '#domain/schemas/stored';
import { startDemo } from '../src/demo/startDemo.js';
import { requester, signIn } from './support/clients.js';
import { readDescription } from './support/openApi.js';
import { makeFolder, removeFolder } from './support/server.js';

test("the description has every field of every record in the demo's company", async t => {
  const dataDir = await makeFolder();
  const demo = await startDemo({ dataDir });
  t.after(() => demo.close().then(() => removeFolder(dataDir)));
  const { assertDescribed } = await readDescription(demo.url);
  const office = requester(demo.url, demo.officeKey);
  const phone = await signIn(demo.url, demo);

  assertDescribed('GET /demo', await phone.request('GET', '/demo'));
  assertDescribed('GET /sync', await phone.request('GET', '/sync'));
  for (const collection of Object.keys(STORED_SCHEMAS)) {
    const reply = await office('GET', `/office/${collection}`);
    assert.ok(reply.body.items.length, collection);
    assertDescribed('GET /office/{collection}', reply);
  }
});
