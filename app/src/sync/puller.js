import { keyOf, PULLED_COLLECTIONS } from './collections';
import { beginEpoch, isNewEpoch } from './epoch';
import { isUnsent, putWrite } from './outbox';
import { IN_HISTORY } from './past';
import { separatePoints } from './points';
import {
  applyChanges,
  cursorOf,
  drop,
  put,
  putCursor,
  rowsOf,
  valuesOf,
} from './tables';

// A ticket is only marked, so that it stays readable while it has unsent work.
const withdraw = (tables, collection, ids) =>
  ids.flatMap(id => {
    const record = rowsOf(tables, collection).get(id);
    if (!record || record.removed) return [];
    return collection === 'tickets'
      ? [put(collection, id, { ...record, removed: true })]
      : [drop(collection, id)];
  });

const receive = (page, collection, points) =>
  (page[collection] ?? []).flatMap(whole => {
    const { record, changes } = separatePoints(collection, whole, points);
    return [...changes, put(collection, keyOf(collection, record), record)];
  });

const receiveProfile = (tables, page) =>
  ['company', 'engineer']
    .filter(name => {
      const known = rowsOf(tables, 'meta').get(name);
      return page[name] && JSON.stringify(page[name]) !== JSON.stringify(known);
    })
    .map(name => put('meta', name, page[name]));

// Pushes and pulls take turns, so this pull began after every acknowledgement.
const settleWrites = tables =>
  valuesOf(tables, 'outbox')
    .filter(write => !isUnsent(write) && !write.settled)
    .map(write => putWrite({ ...write, settled: true }));

const describe = (tables, changes) =>
  changes
    .filter(({ table }) => PULLED_COLLECTIONS.includes(table))
    .map(({ table, id, value }) => {
      const before = rowsOf(tables, table).get(id);
      return {
        collection: table,
        before: before?.removed ? undefined : before,
        after: value?.removed ? undefined : value,
      };
    });

// What a page changes that may be in the past. A part brings back its ticket.
const notCurrentIn = (tables, page) => collection => {
  const parts = collection === 'tickets' ? IN_HISTORY : [];
  return [
    ...(page[collection] ?? []).map(record => record.id),
    ...(page.removed?.[collection] ?? []),
    ...parts.flatMap(name => page[name] ?? []).map(part => part.ticketId),
  ].filter(id => id && !rowsOf(tables, collection).has(id));
};

export const createPuller = context => {
  const { replica, archive, api, clock, onPulled } = context;
  // After a restore or a loss: the position of the fresh pull, and the keys that it saw.
  let fresh = null;

  const unseenIn = (tables, page, collection) => {
    for (const record of page[collection] ?? []) {
      fresh.seen.add(`${collection}/${keyOf(collection, record)}`);
    }
    // Drafts may stand on a template version that the backup did not have.
    if (page.more || collection === 'templates') return [];
    return [...rowsOf(tables, collection).keys()].filter(
      id => !fresh.seen.has(`${collection}/${id}`),
    );
  };

  const rowsFrom = (tables, page, points) => [
    ...PULLED_COLLECTIONS.flatMap(collection => [
      ...withdraw(tables, collection, [
        ...(page.removed?.[collection] ?? []),
        ...(cursorOf(tables).stale ? unseenIn(tables, page, collection) : []),
      ]),
      ...receive(page, collection, points),
    ]),
    ...receiveProfile(tables, page),
  ];

  // A first pull is mostly finished work, which need never be saved as current.
  const filingOf = (tables, { serverTime }, rows) => {
    const { syncedAt, stale } = cursorOf(tables);
    if (syncedAt || stale) return [];
    return archive.filingOf(applyChanges(tables, rows), serverTime);
  };

  // Gaps in the past are filled once the news is in, since a fresh pull is slow.
  const endingOf = (tables, { epoch, serverTime, nextSince: since, more }) => {
    const { hasGaps: stale } = cursorOf(tables);
    const syncedAt = new Date(clock.now()).toISOString();
    return more
      ? [putCursor({ ...cursorOf(tables), epoch, since })]
      : [
          ...settleWrites(tables),
          putCursor({ epoch, since, serverTime, syncedAt, stale }),
        ];
  };

  /** Pulls and saves one page. Resolves with whether there are more. */
  return async () => {
    await archive.open();
    const cursor = cursorOf(replica.tables());
    if (cursor.stale && fresh?.epoch !== cursor.epoch) {
      await archive.bringBack(name =>
        archive.records(name).map(({ id }) => id),
      );
      fresh = { epoch: cursor.epoch, seen: new Set() };
    }
    const page = await api.pull(cursor.stale ? fresh.since : cursor.since);

    if (isNewEpoch(replica.tables(), page)) {
      await replica.commit(tables => beginEpoch(tables, page));
      return true;
    }

    await archive.bringBack(notCurrentIn(replica.tables(), page));
    let described;
    await archive.commit((tables, points) => {
      const rows = rowsFrom(tables, page, points);
      described = describe(tables, rows);
      // The cursor goes last, so that it is never saved ahead of its rows.
      return [
        ...rows,
        ...filingOf(tables, page, rows),
        ...endingOf(tables, page),
      ];
    });
    if (!page.more) fresh = null;
    else if (cursor.stale) fresh.since = page.nextSince;
    onPulled({ changes: described, first: !cursor.syncedAt });
    return Boolean(page.more || cursorOf(replica.tables()).stale);
  };
};
