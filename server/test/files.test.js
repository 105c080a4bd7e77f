import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request as httpRequest } from 'node:http';
import { join } from 'node:path';
import { test } from 'node:test';
import { anUpload } from './support/clients.js';
import { onEachServer } from './support/databases.js';
import { eventually } from './support/eventually.js';
import { anExpense, aNote } from './support/records.js';
import { idsOf, setScene } from './support/scene.js';

onEachServer('files', server => {
  const namesIn = folder =>
    readdir(join(server.dataDir, folder), { recursive: true });
  const storedFiles = async () =>
    (await namesIn('files')).filter(name => name.length > 2);

  test('an upload comes back byte for byte, and the first upload of an id stands', async () => {
    const { office, ann } = await setScene(server);
    const bytes = randomBytes(300_000);
    const first = await ann.upload({ id: 'p', bytes });
    const stored = await storedFiles();
    assert.deepEqual(
      (await ann.upload({ id: 'p', bytes: 'other bytes' })).body,
      first.body,
    );
    assert.deepEqual(await storedFiles(), stored);

    const { body, headers } = await ann.request('GET', first.body.remotePath);
    assert.deepEqual(
      [body, headers.get('content-type')],
      [bytes, 'image/jpeg'],
    );
    assert.deepEqual(
      (await office.request('GET', '/office/media/p/file')).body,
      bytes,
    );
    assert.equal((await office.get('media', 'p')).bytes, bytes.length);
  });

  test("an id cannot pick a path, nor overwrite someone else's file", async () => {
    const { ann, bob } = await setScene(server);
    const stranger = (await setScene(server)).ann;
    const id = '../../fieldjob.sqlite';
    const { remotePath } = (await ann.upload({ id, bytes: "Ann's" })).body;
    await ann.send('expenses', anExpense({ id: 'e' }));
    assert.equal((await bob.upload({ id, bytes: "Bob's" })).status, 422);
    assert.equal(
      (await bob.upload({ ownerType: 'expense', ownerId: 'e' })).status,
      404,
    );
    assert.equal(
      (await stranger.upload({ id, bytes: "A stranger's" })).status,
      200,
    );
    assert.equal(String((await ann.request('GET', remotePath)).body), "Ann's");
    for (const name of await storedFiles())
      assert.match(name, /^[0-9a-f]{2}.[0-9a-f]{64}$/);
  });

  test("a note's photos can be seen by whoever has the ticket, while they have it", async () => {
    const { office, ann, bob, ticketId } = await setScene(server);
    await ann.send(
      'ticketNotes',
      aNote({ id: 'n', ticketId, mediaIds: ['p'] }),
    );
    await ann.upload({ id: 'p', ownerId: 'n' });
    for (const [assignedEngineerId, status] of [
      ['bob', 200],
      ['ann', 404],
    ]) {
      await office.patch('tickets', ticketId, { assignedEngineerId });
      assert.equal((await bob.request('GET', '/media/p/file')).status, status);
    }
  });

  test('a file for a visit that the office has ended is late, before or after its owner', async () => {
    const { office, ann, ticketId } = await setScene(server);
    const note = (id, mediaIds) =>
      ann.send('ticketNotes', aNote({ id, ticketId, mediaIds }));
    const late = async () =>
      idsOf(await office.list('media', { flagged: true })).sort();
    await note('in time', ['prompt', 'slow']);
    await ann.upload({ id: 'prompt', ownerId: 'in time' });
    await office.patch('tickets', ticketId, { status: 'cancelled' });
    await ann.upload({ id: 'slow', ownerId: 'in time' });
    await ann.upload({ id: 'before', ownerId: 'late' });
    await note('late', ['before', 'after']);
    await ann.upload({ id: 'after', ownerId: 'late' });
    assert.deepEqual(await late(), ['after', 'before', 'slow']);

    const { flags } = await office.patch('media', 'slow', { handled: true });
    assert.deepEqual([flags, await late()], [['late'], ['after', 'before']]);
  });

  test('no uploaded file can run as a page', async () => {
    const { office, ann } = await setScene(server);
    const page = '<script>alert(1)</script>';
    await ann.upload({ id: 'svg', type: 'image/svg+xml', bytes: page });
    await office.put('documents', [
      { id: 'html', title: 'Page', mime: 'Text/HTML' },
    ]);
    await office.request('PUT', '/office/documents/html/file', page);
    for (const path of ['/media/svg/file', '/documents/html/file']) {
      const { headers } = await ann.request('GET', path);
      assert.deepEqual(
        [
          'content-type',
          'content-disposition',
          'x-content-type-options',
          'content-security-policy',
        ].map(name => headers.get(name)),
        [
          'application/octet-stream',
          'attachment',
          'nosniff',
          "sandbox; default-src 'none'",
        ],
      );
    }
  });

  test("a document's new bytes reach the phone as a change, and replace the old", async () => {
    const { office, ann } = await setScene(server);
    const upload = text =>
      office.request('PUT', '/office/documents/d/file', text, {
        'content-type': 'text/plain',
      });
    assert.equal((await upload('too soon')).status, 404);
    await office.put('documents', [{ id: 'd', title: 'Rates' }]);
    assert.equal((await ann.request('GET', '/documents/d/file')).status, 404);
    const others = await storedFiles();
    const first = (await upload('first')).body;
    assert.deepEqual((await upload('first')).body, first);
    await upload('second');

    const [document] = (await ann.pull(first.updatedAt)).documents;
    assert.equal(document.mime, 'text/plain');
    assert.equal(
      String((await ann.request('GET', document.storagePath)).body),
      'second',
    );
    await office.remove('documents', 'd');
    assert.deepEqual(await storedFiles(), others);
  });

  test('two uploads of one document at once never leave it without its bytes', async t => {
    const { office } = await setScene(server);
    const path = '/office/documents/d/file';
    await office.put('documents', [{ id: 'd', title: 'Rates' }]);
    await office.request('PUT', path, 'old');
    const { save } = server.store.files;
    const overtaken = async (...args) => {
      const file = await save(...args);
      await office.request('PUT', path, 'new');
      return file;
    };
    t.mock.method(server.store.files, 'save', overtaken, { times: 1 });
    assert.equal((await office.request('PUT', path, 'old')).status, 503);
    assert.equal(String((await office.request('GET', path)).body), 'new');
  });

  test('a malformed upload is a 422 that names the cause, and nothing is kept', async () => {
    const { office, ann } = await setScene(server);
    const fieldsOnly = anUpload({});
    fieldsOnly.delete('file');
    const whole = new Response(anUpload({ bytes: 'x'.repeat(500) }));
    const cutShort = (await whole.text()).slice(0, -200);
    const multipart = { 'content-type': whole.headers.get('content-type') };
    for (const [cause, body, headers] of [
      [/multipart/, { id: 'p' }],
      [/multipart/, 'x', { 'content-type': 'multipart/form-data' }],
      [/file is required/, fieldsOnly],
      [/file is empty/, anUpload({ bytes: '' })],
      [/ownerType must be one of/, anUpload({ ownerType: 'ticket' })],
      [/ended before/, cutShort, multipart],
    ]) {
      const reply = await ann.request('POST', '/media', body, headers);
      assert.equal(reply.status, 422, String(cause));
      assert.match(reply.body.error.message, cause);
    }
    assert.deepEqual(
      [await office.list('media'), await namesIn('incoming')],
      [[], []],
    );
  });

  test('an upload that loses its connection leaves nothing, and can be sent again', async () => {
    const { office, ann } = await setScene(server);
    const whole = new Response(
      anUpload({ id: 'p', bytes: randomBytes(200_000) }),
    );
    const upload = httpRequest(`${server.url}/media`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${ann.token}`,
        'content-type': whole.headers.get('content-type'),
      },
    }).on('error', () => {});
    upload.write(Buffer.from(await whole.arrayBuffer(), 0, 100_000));
    await eventually(async () =>
      assert.equal((await namesIn('incoming')).length, 1),
    );
    upload.destroy();
    await eventually(async () =>
      assert.deepEqual(await namesIn('incoming'), []),
    );
    await ann.upload({ id: 'p', bytes: 'whole' });
    assert.equal((await office.get('media', 'p')).bytes, 5);
  });
});
