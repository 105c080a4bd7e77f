import assert from 'node:assert/strict';
import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { backUp } from '../../src/backup/backUp.js';
import { restore } from '../../src/backup/restore.js';
import { addCompany, renewOfficeKey } from '../../src/companies.js';
import { TABLE_KEYS } from '../../src/store/tables.js';
import {
  aWrite,
  engineerClient,
  officeClient,
  signIn,
} from '../support/clients.js';
import { runCommand } from '../support/command.js';
import { onEachDatabase, onPostgres, SQLITE } from '../support/databases.js';
import { setDesk } from '../support/desk.js';
import { anExpense, aVehicle } from '../support/records.js';
import { outcomesOf, stepsTo } from '../support/scene.js';
import { startTestServer } from '../support/server.js';

async function serverFor(t, database) {
  const server = await startTestServer({ database });
  t.after(server.close);
  return server;
}

/** A server with a company, an upload and more rows than are copied at once. */
async function busyServer(t, database) {
  const server = await serverFor(t, database);
  const desk = await setDesk(t, server);
  await desk.office.put(
    'vehicles',
    Array.from({ length: 600 }, () => aVehicle()),
  );
  await desk.ann.upload({ id: 'photo', bytes: 'the boiler' });
  return { ...desk, server, file: join(desk.folder, 'backup.tar.gz') };
}

async function rowsOf({ store }) {
  const tables = Object.keys(TABLE_KEYS).map(table =>
    store.db.selectFrom(table).selectAll().execute(),
  );
  return (await Promise.all(tables)).map(rows =>
    rows.map(row => JSON.stringify(row)).sort(),
  );
}

const fieldjobOn = (server, ...args) =>
  runCommand(args, {
    FIELDJOB_DATA: server.dataDir,
    FIELDJOB_DATABASE_URL: server.databaseUrl,
  });

const photoOn = async (server, officeKey) =>
  String(
    (
      await officeClient(server.url, officeKey).request(
        'GET',
        '/office/media/photo/file',
      )
    ).body,
  );

/** The old token and key are refused. The key in `printed` and the password work. */
async function assertAccessRenewed(server, printed, { ann, officeKey }) {
  await assert.rejects(engineerClient(server.url, ann.token).pull(), /401/);
  await assert.rejects(
    officeClient(server.url, officeKey).list('media'),
    /401/,
  );
  assert.equal(
    await photoOn(server, printed.match(/fjk_\S+/)[0]),
    'the boiler',
  );
  assert.equal((await signIn(server.url, ann)).id, ann.id);
}

onEachDatabase('backup and restore', database => {
  test('a backup made during writes holds each of them whole or not at all', async t => {
    const { server, file, ann, officeKey } = await busyServer(t, database);
    let backup;
    fieldjobOn(server, 'backup', file).then(result => (backup = result));
    while (!backup)
      await ann.push([
        aWrite('expenses', anExpense()),
        aWrite('expenses', anExpense()),
      ]);
    assert.equal(backup.code, 0, backup.stderr);

    const copy = await serverFor(t, database);
    await restore(copy.store, file, { keepAccess: true });
    const { length } = await officeClient(copy.url, officeKey).list('expenses');
    const receipts = await copy.store.db
      .selectFrom('receipts')
      .selectAll()
      .execute();
    const { expenses } = await engineerClient(copy.url, ann.token).pull();
    assert.ok(length > 0);
    assert.deepEqual(
      [length % 2, receipts.length, expenses.length],
      [0, length, length],
    );
  });

  test('after a restore the phone sees a new epoch, and its writes fill the gap once', async t => {
    const { server, file, office, ann, ticketId } = await busyServer(
      t,
      database,
    );
    const writes = [
      ...stepsTo(ticketId, 'completed'),
      aWrite('expenses', anExpense()),
    ];
    await ann.push(writes.slice(0, 2));
    await backUp(server.store, file);
    await ann.push(writes.slice(2));
    await ann.upload({ id: 'later' });
    const { epoch } = await ann.pull();

    await assert.rejects(
      restore(server.store, file, {}),
      /already holds a company/,
    );
    assert.equal((await office.get('tickets', ticketId)).status, 'completed');
    assert.equal(
      (await fieldjobOn(server, 'restore', file, '--replace')).code,
      0,
    );
    assert.equal((await office.get('tickets', ticketId)).status, 'on_site');
    assert.notEqual((await ann.pull()).epoch, epoch);

    assert.deepEqual(
      outcomesOf(await ann.push(writes)),
      writes.map(() => 'applied'),
    );
    await ann.upload({ id: 'later' });
    assert.equal((await office.get('tickets', ticketId)).status, 'completed');
    const lists = await Promise.all(
      ['statusEvents', 'submissions', 'expenses', 'media'].map(name =>
        office.list(name),
      ),
    );
    assert.deepEqual(
      lists.map(list => list.length),
      [4, 1, 1, 2],
    );
  });

  test('a restore to a new store ends every session and office key', async t => {
    const { server, file, ann, officeKey } = await busyServer(t, database);
    await backUp(server.store, file);
    const copy = await serverFor(t, database);
    const { stdout } = await fieldjobOn(copy, 'restore', file);
    await assertAccessRenewed(copy, stdout, { ann, officeKey });
  });

  test('a restore keeps or ends access when it is told which', async t => {
    const { server, file, ann, officeKey } = await busyServer(t, database);
    await backUp(server.store, file);
    const copy = await serverFor(t, database);
    const restoreWith = (...flags) =>
      fieldjobOn(copy, 'restore', file, ...flags);
    const both = await restoreWith('--keep-access', '--revoke-access');
    assert.match(both.stderr, /cannot be used with/);

    await restoreWith('--keep-access');
    await engineerClient(copy.url, ann.token).pull();
    assert.equal(await photoOn(copy, officeKey), 'the boiler');

    const again = await restoreWith('--replace', '--keep-access');
    assert.match(again.stderr, /already here keeps this store's/);

    const { stdout } = await restoreWith('--replace', '--revoke-access');
    await assertAccessRenewed(copy, stdout, { ann, officeKey });
  });

  test('a restore over another company ends the access of the one that it brings', async t => {
    const { server, file, ann, officeKey } = await busyServer(t, database);
    await backUp(server.store, file);
    const other = await serverFor(t, database);
    await addCompany(other.store, 'Another');
    const { stdout } = await fieldjobOn(other, 'restore', file, '--replace');
    await assertAccessRenewed(other, stdout, { ann, officeKey });
  });

  test('a restore over a store revives nothing that was revoked there', async t => {
    const { server, file, id, office, ann, bob } = await busyServer(
      t,
      database,
    );
    await backUp(server.store, file);
    await office.patch('engineers', ann.id, { password: 'a-new-password' });
    await office.patch('engineers', bob.id, { disabled: true });
    const { officeKey } = await renewOfficeKey(server.store, id);
    await restore(server.store, file, { replace: true });

    for (const engineer of [ann, bob]) {
      await assert.rejects(engineer.pull(), /401/);
      await assert.rejects(signIn(server.url, engineer), /401/);
    }
    await assert.rejects(office.list('media'), /401/);
    assert.equal(await photoOn(server, officeKey), 'the boiler');
    await signIn(server.url, { ...ann, password: 'a-new-password' });
  });
});

onPostgres('moving a server', postgres => {
  test('every row and file goes from SQLite to PostgreSQL and back', async t => {
    const { server, file, officeKey } = await busyServer(t, SQLITE);
    let from = server;
    for (const database of [postgres, SQLITE]) {
      const to = await serverFor(t, database);
      await backUp(from.store, file);
      await restore(to.store, file, { keepAccess: true });
      assert.deepEqual(await rowsOf(to), await rowsOf(server));
      assert.equal(await photoOn(to, officeKey), 'the boiler');
      from = to;
    }
  });
});

describe('a backup file', () => {
  test('changes nothing when it is cut short, damaged or something else', async t => {
    const { server, file } = await busyServer(t);
    await backUp(server.store, file);
    const [whole, rows] = [await readFile(file), await rowsOf(server)];
    const middle = Math.floor(whole.length / 2);
    const damaged = Buffer.from(whole).fill(0, middle, middle + 4);
    for (const bytes of [
      whole.subarray(0, middle),
      whole.subarray(0, -4),
      damaged,
      'a,b\n',
      '',
    ]) {
      await writeFile(file, bytes);
      await assert.rejects(
        restore(server.store, file, { replace: true }),
        /is not a whole Fieldjob backup/,
      );
    }
    assert.deepEqual(await rowsOf(server), rows);
  });

  test('is private, and is never replaced by a backup of nothing', async t => {
    const { server, file, folder } = await busyServer(t);
    await backUp(server.store, file);
    const whole = await readFile(file);
    await assert.rejects(
      backUp((await serverFor(t)).store, file),
      /no company here/,
    );
    assert.deepEqual(await readFile(file), whole);
    assert.equal(((await stat(file)).mode % 0o1000).toString(8), '600');
    assert.deepEqual(await readdir(folder), ['backup.tar.gz']);
  });

  test('that lacks an upload is reported as a failure', async t => {
    const { server, file } = await busyServer(t);
    await rm(server.store.files.root, { recursive: true });
    const { code, stderr } = await fieldjobOn(server, 'backup', file);
    assert.equal(code, 1);
    assert.match(stderr, /lacks 1 of the uploaded files/);
  });
});
