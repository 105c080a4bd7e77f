import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { sql } from 'kysely';
import pg from 'pg';
import { addCompany } from '../src/companies.js';
import { findRecord, isSame } from '../src/store/records.js';
import { write } from '../src/store/write.js';
import { onEachServer, onPostgres } from './support/databases.js';
import { idsOf, setScene } from './support/scene.js';
import { startTestServer } from './support/server.js';

onEachServer('a write that is under way', server => {
  test('holds up no read or dry run, and shows nothing until it is committed', async () => {
    const { id, office, ann, ticket } = await setScene(server);
    const descriptions = async () => [
      (await ann.pull()).tickets[0].description,
      (await office.get('tickets', ticket.id)).description,
    ];
    const during = await write(server.store, id, async changes => {
      await changes.load('tickets', 'id', [ticket.id]);
      const stored = changes.get('tickets', ticket.id);
      changes.save('tickets', { ...stored, description: 'New' });
      await changes.flush();
      const { body } = await office.request(
        'PUT',
        '/office/tickets?dryRun=true',
        [ticket],
      );
      assert.equal(body.unchanged, 1);
      return descriptions();
    });
    assert.deepEqual(during, [ticket.description, ticket.description]);
    assert.deepEqual(await descriptions(), ['New', 'New']);
  });

  test('stands or falls alone, though others arrive with it', async () => {
    const { id, office } = await setScene(server);
    const publish = title =>
      write(server.store, id, async changes => {
        changes.save('articles', { id: title, title });
        await changes.flush();
        assert.notEqual(title, 'bad');
      });
    const ends = await Promise.allSettled(['a', 'bad', 'c'].map(publish));
    assert.deepEqual(
      ends.map(end => end.status),
      ['fulfilled', 'rejected', 'fulfilled'],
    );
    assert.deepEqual(idsOf(await office.list('articles')).sort(), ['a', 'c']);
  });
});

onPostgres('a connection', database => {
  test("keeps a common query's plan, and that uses an index however small the table", async t => {
    const { store, close } = await startTestServer({ database });
    t.after(close);
    const { id } = await addCompany(store, 'Aire Services');
    await sql`analyze`.execute(store.db);
    const { rows } = await store.db.connection().execute(async db => {
      await findRecord(db, id, 'templates', 'sign-off');
      const kept = await sql`select name from pg_prepared_statements
        where statement like 'select "body"%"id" in ($3)'`.execute(db);
      const name = sql.id(kept.rows[0].name);
      return sql`explain execute ${name}('a', 'b', 'c')`.execute(db);
    });
    assert.match(rows[0]['QUERY PLAN'], /^Index Scan using records_pkey/);
  });

  test('that fails as it opens, as behind a pooler with no database, frees its place', async t => {
    const { store, close } = await startTestServer({ database });
    t.after(close);
    const ask = () => sql`select 1 as one`.execute(store.db);
    const failing = t.mock.method(pg.Client.prototype, 'query', () =>
      Promise.reject(new Error('No database')),
    );
    await Promise.allSettled(Array.from({ length: 10 }, ask));
    failing.mock.restore();
    const { rows } = await store.db.connection().execute(ask);
    assert.deepEqual(rows, [{ one: 1 }]);
  });
});

test('two values are the same just when they would be stored alike', () => {
  const { value } = fc.letrec(tie => ({
    value: fc.oneof(
      { maxDepth: 2 },
      fc.constantFrom(undefined, null, 0, '0'),
      fc
        .array(tie('value'), { maxLength: 1 })
        .filter(list => !list.includes(undefined)),
      fc.dictionary(fc.constantFrom('0', 'a'), tie('value'), { maxKeys: 2 }),
    ),
  }));
  const stored = each => JSON.parse(JSON.stringify(each ?? null));
  fc.assert(
    fc.property(
      value,
      value,
      (one, other) =>
        isSame(one, other) === isDeepStrictEqual(stored(one), stored(other)),
    ),
    { seed: 1, numRuns: 2000 },
  );
});
