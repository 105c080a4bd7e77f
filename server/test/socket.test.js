import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setCompanyStatus } from '../src/companies.js';
import { write } from '../src/store/write.js';
import { openSocket } from './support/clients.js';
import { onEachServer } from './support/databases.js';
import { setScene } from './support/scene.js';

const ENDS_OF_ACCESS = {
  'signing out': ({ ann }) => ann.request('POST', '/auth/logout'),
  'a lost phone': ({ office }) =>
    office.request('DELETE', '/office/engineers/ann/sessions'),
  'a new password': ({ office }) =>
    office.patch('engineers', 'ann', { password: 'another one' }),
  'being disabled': ({ office }) =>
    office.patch('engineers', 'ann', { disabled: true }),
  suspension: ({ id }, store) => setCompanyStatus(store, id, 'suspended'),
};

onEachServer('push socket', server => {
  test('says "changed" to those whose view changed, and to nobody else', async () => {
    const { office, ann, bob, ticket } = await setScene(server);
    const [annSocket, bobSocket] = [await ann.connect(), await bob.connect()];
    await office.put('tickets', [ticket]);
    await office.put('messages', [
      { id: 'm', engineerId: 'bob', body: 'Call in' },
    ]);
    await bobSocket.next('changed');
    annSocket.send({ type: 'ping' });
    await annSocket.next('pong');
    assert.deepEqual(annSocket.all, ['ready', 'pong']);

    for (const change of [
      () => office.patch('tickets', ticket.id, { assignedEngineerId: 'bob' }),
      () =>
        office.put('articles', [{ id: 'a', title: 'News', bodyMarkdown: '' }]),
    ]) {
      await change();
      await Promise.all([annSocket.next('changed'), bobSocket.next('changed')]);
    }
  });

  test('hears of a change to more engineers than a notice can name', async () => {
    const { id, ann } = await setScene(server);
    const socket = await ann.connect();
    const viewers = Array.from({ length: 1000 }, (_, n) => `engineer-${n}`);
    await write(server.store, id, changes => {
      for (const viewer of [...viewers, 'ann'])
        changes.show(viewer, 'vehicles', 'van');
    });
    await socket.next('changed');
  });

  test('a browser signs in with a hello; anything else closes the socket', async () => {
    const { ann } = await setScene(server);
    const browser = await openSocket(server.url);
    browser.send({ type: 'hello', token: ann.token });
    await browser.next('ready');
    for (const first of [
      { type: 'hello', token: 'wrong' },
      { type: 'ping' },
      null,
    ]) {
      const socket = await openSocket(server.url);
      socket.send(first);
      assert.deepEqual([await socket.closed, socket.all], [4401, []]);
    }
    await assert.rejects(
      openSocket(server.url, { headers: { authorization: 'Bearer wrong' } }),
      /401/,
    );
  });

  for (const [name, endAccess] of Object.entries(ENDS_OF_ACCESS)) {
    test(`an open socket closes after ${name}`, async () => {
      const scene = await setScene(server);
      const socket = await scene.ann.connect();
      await endAccess(scene, server.store);
      assert.equal(await socket.closed, 4401);
    });
  }
});
