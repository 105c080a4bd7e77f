import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { open, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { sql } from 'kysely';
import { aWrite, engineerClient } from './support/clients.js';
import { installation } from './support/command.js';
import { onEachDatabase, onPostgres } from './support/databases.js';
import { eventually } from './support/eventually.js';
import { anExpense, aTicket } from './support/records.js';
import { idsOf, outcomesOf, setScene } from './support/scene.js';
import { startTestServer } from './support/server.js';

const KILL_ROUNDS = Number(process.env.FIELDJOB_KILL_ROUNDS ?? 5);

const twoExpenses = fields => [
  aWrite('expenses', anExpense()),
  aWrite('expenses', anExpense(fields)),
];

const statusOf = async reply => (await reply).status;

/** Pushes and uploads until the server dies, noting what was sent and what was answered. */
async function writeUntilCutOff(engineer, ledger, onAnswer) {
  try {
    for (;;) {
      const [writes, id] = [twoExpenses(), randomUUID()];
      ledger.sent.push(writes);
      await engineer.push(writes);
      ledger.acknowledged.add(writes);
      onAnswer();
      assert.equal(
        await statusOf(engineer.upload({ id, bytes: id.repeat(1000) })),
        200,
      );
      ledger.files.push(id);
      onAnswer();
    }
  } catch (error) {
    if (error instanceof assert.AssertionError) throw error;
  }
}

onEachDatabase('kill -9 under write load', database => {
  test(`${KILL_ROUNDS} rounds lose no acknowledged write or file, and double none`, async t => {
    const { serve } = await installation(t, database);
    const ledger = { sent: [], acknowledged: new Set(), files: [] };
    let server = await serve();
    const { token } = await server.hire();
    for (let round = 0; round < KILL_ROUNDS; round++) {
      const { url, stop } = server;
      let answersLeft = 8 + ((round * 7) % 23);
      const countDown = () => --answersLeft === 0 && stop('SIGKILL');
      await Promise.all(
        [1, 2, 3, 4].map(() =>
          writeUntilCutOff(engineerClient(url, token), ledger, countDown),
        ),
      );
      server = await serve();
    }

    const stored = new Set(idsOf(await server.office.list('expenses')));
    const acknowledged = [...ledger.acknowledged].flat();
    assert.deepEqual(
      acknowledged.filter(({ record }) => !stored.has(record.id)),
      [],
    );
    const ann = engineerClient(server.url, token);
    for (const id of new Set([
      ...ledger.files,
      ...idsOf(await server.office.list('media')),
    ])) {
      assert.equal(
        String((await ann.request('GET', `/media/${id}/file`)).body),
        id.repeat(1000),
      );
    }
    for (const writes of ledger.sent.filter(
      each => !ledger.acknowledged.has(each),
    ))
      await ann.push(writes);
    assert.equal(
      (await server.office.list('expenses')).length,
      ledger.sent.length * 2,
    );
    t.diagnostic(
      `${acknowledged.length} writes and ${ledger.files.length} files were acknowledged`,
    );
  });
});

// Each makes the database refuse a large record as a full disk would, then mends it.
const FULL_DISK = {
  SQLite: ['pragma max_page_count = 1', 'pragma max_page_count = 1000000'],
  PostgreSQL: [
    `create function no_space() returns trigger language plpgsql as 'begin raise disk_full; end';
     create trigger no_space before insert on records for each row
       when (length(new.body) > 40000) execute function no_space()`,
    'drop trigger no_space on records',
  ],
};

async function sceneOn(t, database) {
  const server = await startTestServer({ database });
  t.after(server.close);
  return { server, ...(await setScene(server)) };
}

onEachDatabase('a full disk', database => {
  test('scenario: Acknowledged, not stored', async t => {
    const { server, office, ann } = await sceneOn(t, database);
    const [fill, free] = FULL_DISK[database.name].map(
      text => () => sql.raw(text).execute(server.store.db),
    );
    const writes = twoExpenses({ notes: 'x'.repeat(50_000) });
    await fill();
    const { status, body } = await ann.request('POST', '/sync/push', {
      writes,
    });
    assert.deepEqual(
      [status, body.error.code, body.results],
      [503, 'unavailable', undefined],
    );
    await free();
    assert.deepEqual(outcomesOf(await ann.push(writes)), [
      'applied',
      'applied',
    ]);
    assert.equal((await office.list('expenses')).length, 2);
  });
});

describe('a full disk', () => {
  test('gives an upload a 503 and keeps none of it, until there is room', async t => {
    const { server, office, ann } = await sceneOn(t);
    const handle = await open(process.execPath);
    await handle.close();
    const full = t.mock.method(
      Object.getPrototypeOf(handle),
      'appendFile',
      async () => {
        throw Object.assign(new Error('no space left on device'), {
          code: 'ENOSPC',
        });
      },
    );
    assert.equal(
      await statusOf(ann.upload({ id: 'p', bytes: Buffer.alloc(2 ** 20) })),
      503,
    );
    assert.deepEqual(
      [
        await office.list('media'),
        await readdir(join(server.dataDir, 'incoming')),
      ],
      [[], []],
    );
    full.mock.restore();
    assert.equal(await statusOf(ann.upload({ id: 'p' })), 200);
  });
});

onPostgres('a shared database', database => {
  test('losing it gives 503s, and service and sockets resume by themselves', async t => {
    const { office, ann, ticketId } = await sceneOn(t, database);
    const cluster = await database.cluster();
    const socket = await ann.connect();
    const push = () =>
      ann.request('POST', '/sync/push', { writes: twoExpenses() });
    const underWay = Promise.all(
      Array.from({ length: 8 }, () => statusOf(push())),
    );
    await cluster.stop();
    assert.deepEqual(
      (await underWay).filter(status => status !== 200 && status !== 503),
      [],
    );
    assert.deepEqual(
      [await statusOf(push()), await statusOf(ann.request('GET', '/health'))],
      [503, 503],
    );

    await cluster.start();
    await eventually(async () => assert.equal(await statusOf(push()), 200));
    await socket.next('changed');
    await office.patch('tickets', ticketId, { priority: 'high' });
    await office.patch('engineers', 'ann', { disabled: true });
    assert.equal(await socket.closed, 4401);
  });

  test('with three processes and 16 writers, a polling phone misses nothing', async t => {
    const { serve } = await installation(t, database);
    const servers = await Promise.all([serve(), serve(), serve()]);
    const { id, token } = await servers[0].hire();
    const phones = servers.map(({ url }) => engineerClient(url, token));
    const socket = await phones[0].connect();
    await servers[1].office.put('messages', [
      { id: 'm', engineerId: id, body: 'From another process' },
    ]);
    await socket.next('changed');

    let writing = 16;
    async function writer(_, number) {
      for (let turn = 0; turn < 20; turn++) {
        await (number % 2
          ? phones[number % 3].send('expenses', anExpense())
          : servers[number % 3].office.put('tickets', [
              aTicket({ assignedEngineerId: id }),
            ]));
      }
      writing -= 1;
    }
    async function poller() {
      const seen = [];
      for (let turn = 0, since, isLast = false; !isLast; turn++) {
        isLast = writing === 0;
        const { tickets, expenses, nextSince } =
          await phones[turn % 3].pull(since);
        seen.push(...tickets, ...expenses);
        since = nextSince;
      }
      return seen;
    }
    const [seen] = await Promise.all([
      poller(),
      ...Array.from({ length: 16 }, writer),
    ]);
    const distinct = field => new Set(seen.map(record => record[field])).size;
    assert.deepEqual(
      [seen.length, distinct('id'), distinct('updatedAt')],
      [320, 320, 320],
    );
  });
});
