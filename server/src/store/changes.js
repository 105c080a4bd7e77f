import { toMs } from '#domain/dates';
import { preparedForList, upsertRows } from './batches.js';
import { columnsOf, keyOf, viewersOf } from './collections.js';
import { toInstant } from './paging.js';
import { findRecords, isSame } from './records.js';

function mapIn(maps, name) {
  if (!maps.has(name)) maps.set(name, new Map());
  return maps.get(name);
}

/** One engineer's rows are read together, so they are stored side by side. */
function groupedBy(column, rows) {
  const groups = new Map();
  for (const row of rows) {
    if (!groups.has(row[column])) groups.set(row[column], []);
    groups.get(row[column]).push(row);
  }
  return [...groups.values()].flat();
}

const matching = (query, ids, companyId, collection) =>
  query
    .where('companyId', '=', companyId)
    .where('collection', '=', collection)
    .where('id', 'in', ids);

const deleteRecords = preparedForList((db, ...which) =>
  matching(db.deleteFrom('records'), ...which),
);

const resend = preparedForList((db, ids, companyId, collection, changedAt) =>
  matching(db.updateTable('feed'), ids, companyId, collection)
    .where('removed', '=', 0)
    .set({ changedAt })
    .returning('viewer'),
);

const idsOf = changed => changed.map(({ id }) => id);

/**
 * One transaction's view of a company. Records are loaded in sets, changed in
 * memory and written in sets, so 500 writes take about as many queries as one.
 */
export class Changes {
  #known = new Map();
  #originals = new Map();
  #feed = new Map();

  /** Engineers whose sockets should be looked at once this is committed. */
  affected = new Set();

  constructor(db, companyId, { clock, sequence, epoch }) {
    Object.assign(this, { db, companyId, clock, sequence, epoch });
    this.now = toInstant(Date.now());
    this.stamp = toInstant(clock);
  }

  /** What is saved from here on has a later stamp, as if it were committed next. */
  tick() {
    this.clock += 1;
    this.stamp = toInstant(this.clock);
  }

  nextSequence() {
    this.sequence += 1;
    return this.sequence;
  }

  /** Makes stored records available to `get` and `all`. */
  async load(collection, column, values) {
    const known = mapIn(this.#known, collection);
    const wanted =
      column === 'id' ? values.filter(id => !known.has(id)) : values;
    const { db, companyId } = this;
    this.remember(
      collection,
      await findRecords(db, companyId, collection, column, wanted),
    );
  }

  remember(collection, records) {
    const known = mapIn(this.#known, collection);
    for (const record of records) {
      const id = keyOf(collection, record);
      if (!known.has(id)) known.set(id, record);
    }
  }

  get(collection, id) {
    return this.#known.get(collection)?.get(id);
  }

  /** Every record of the collection that has been loaded or saved. */
  all(collection) {
    return [...mapIn(this.#known, collection).values()].filter(Boolean);
  }

  /** What has been saved or removed so far, as `{id, before, after}`. */
  changed(collection) {
    return [...(this.#originals.get(collection) ?? [])].map(([id, before]) => ({
      id,
      before,
      after: this.get(collection, id),
    }));
  }

  save(collection, fields) {
    const { companyId, stamp } = this;
    const record = { ...fields, companyId, updatedAt: stamp };
    const id = keyOf(collection, record);
    if (!this.get(collection, id)) {
      const ticket = this.get('tickets', record.ticketId);
      for (const viewer of viewersOf(collection, record, ticket)) {
        this.show(viewer, collection, id);
      }
    }
    this.#replace(collection, id, record);
    return record;
  }

  /** Saves only what differs, so an unchanged record wakes no phone. */
  update(collection, fields) {
    const stored = this.get(collection, keyOf(collection, fields));
    return stored &&
      isSame(stored, {
        ...fields,
        companyId: this.companyId,
        updatedAt: stored.updatedAt,
      })
      ? stored
      : this.save(collection, fields);
  }

  remove(collection, id) {
    this.#replace(collection, id, undefined);
  }

  show(viewer, collection, id) {
    this.#setView({ viewer, collection, id, removed: 0 });
  }

  hide(viewer, collection, id) {
    this.#setView({ viewer, collection, id, removed: 1 });
  }

  async flush() {
    const { db, companyId, clock } = this;
    const rows = [];
    for (const collection of this.#originals.keys()) {
      const changed = this.changed(collection);
      for (const { after } of changed) {
        if (after) rows.push(this.#rowOf(collection, after, rows.length));
      }
      const gone = changed.filter(({ after }) => !after);
      await deleteRecords(db, idsOf(gone), companyId, collection);
      // An engineer may be given a vehicle before the office describes it.
      const seen = changed.filter(
        ({ before }) => before || collection === 'vehicles',
      );
      const views = await resend(db, idsOf(seen), companyId, collection, clock);
      for (const { viewer } of views) this.affected.add(viewer);
    }
    await upsertRows(db, 'records', groupedBy('engineerId', rows));
    const feed = groupedBy('viewer', this.#feed.values());
    await upsertRows(
      db,
      'feed',
      feed.map(view => ({ companyId, changedAt: clock, ...view })),
    );
  }

  #replace(collection, id, record) {
    const originals = mapIn(this.#originals, collection);
    if (!originals.has(id)) originals.set(id, this.get(collection, id));
    mapIn(this.#known, collection).set(id, record);
  }

  #setView(view) {
    const { viewer, collection, id } = view;
    this.#feed.set(`${viewer}\n${collection}\n${id}`, view);
    this.affected.add(viewer);
  }

  #rowOf(collection, record, position) {
    return {
      companyId: this.companyId,
      collection,
      id: keyOf(collection, record),
      updatedAt: toMs(record.updatedAt),
      position,
      ...columnsOf(collection, record),
      body: JSON.stringify(record),
    };
  }
}
