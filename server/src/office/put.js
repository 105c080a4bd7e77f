import { OFFICE_SCHEMAS } from '#domain/schemas/office';
import { assertValid, attempt, reject } from '../errors.js';
import { inTurns } from '../store/batches.js';
import { isSame } from '../store/records.js';
import { rehearse, write } from '../store/write.js';
import { parse } from '../validation.js';
import { engineers } from './engineers.js';
import * as published from './published.js';
import { tickets } from './tickets.js';

/**
 * What each collection adds to a plain put. Every step is optional:
 *
 * - `prepare(store, companyId, records, patch)`: slow work, before the lock
 * - `load(context, records)`: what the next steps need; both add to `context`
 * - `resolve(context, record, stored)`: checks the record, and completes it
 * - `keep(record, stored)`: the fields that a PUT, unlike a PATCH, cannot undo
 * - `build(context, record, stored)`: the record as it is to be stored
 * - `finish(context)`: what follows from all the records together
 */
const KINDS = { engineers, tickets, ...published };

function putOne(context, collection, record) {
  const { changes, patch } = context;
  const { resolve, keep, build } = KINDS[collection];
  const stored = changes.get(collection, record.id);
  const sent = resolve?.(context, record, stored) ?? record;
  const overrides = (stored && !patch && keep?.(sent, stored)) || {};
  const kept = Object.keys(overrides).filter(
    field => !isSame(sent[field], overrides[field]),
  );
  const wanted = { ...sent, ...overrides };
  const saved = changes.update(
    collection,
    build?.(context, wanted, stored) ?? wanted,
  );
  const outcome = saved === stored ? 'unchanged' : 'changed';
  return {
    id: record.id,
    outcome: stored ? outcome : 'added',
    kept: kept.length ? kept : undefined,
  };
}

/** `entries` are each a parsed record's `{value}`, or its `{problems}`. */
export async function applyRecords(context, collection, entries) {
  const { changes, patch, dryRun } = context;
  const { load, finish } = KINDS[collection];
  const records = entries.map(entry => entry.value).filter(Boolean);
  await changes.load(
    collection,
    'id',
    records.map(record => record.id),
  );
  Object.assign(context, await load?.(context, records));

  const results = await inTurns(entries, batch =>
    batch.map(entry =>
      entry.problems
        ? entry
        : attempt(() => putOne(context, collection, entry.value)),
    ),
  );
  assertValid(
    results.flatMap(({ problems = [] }, index) =>
      problems.map(problem => (patch ? problem : { ...problem, index })),
    ),
  );
  if (!dryRun) await finish?.(context);
  return results.map(result => result.value);
}

export const prepareRecords = (store, companyId, collection, records, patch) =>
  KINDS[collection].prepare?.(store, companyId, records, patch);

function parseAll(collection, body) {
  const ids = new Set();
  const parseOne = input =>
    attempt(() => {
      const record = parse(OFFICE_SCHEMAS[collection], input);
      if (ids.has(record.id))
        reject('id', `id "${record.id}" appears more than once`);
      ids.add(record.id);
      return record;
    });
  return inTurns(body, batch => batch.map(parseOne));
}

/** Adds or replaces records by id, all or none. */
export async function putRecords(store, companyId, collection, body, dryRun) {
  const entries = await parseAll(collection, body);
  const mayBeKept = !dryRun && entries.every(entry => entry.value);
  const prepared =
    mayBeKept &&
    (await prepareRecords(
      store,
      companyId,
      collection,
      entries.map(entry => entry.value),
    ));
  const results = await (dryRun ? rehearse : write)(store, companyId, changes =>
    applyRecords({ changes, dryRun, ...prepared }, collection, entries),
  );
  const count = outcome =>
    results.filter(result => result.outcome === outcome).length;
  return {
    added: count('added'),
    changed: count('changed'),
    unchanged: count('unchanged'),
    dryRun,
    results,
  };
}
