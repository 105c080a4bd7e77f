import { DAY_MS } from '@fieldjob/domain/dates';
import { mediaIdsOf } from './collections';
import { idsInUse } from './inUse';
import { TICKET_NOTICE } from './notices';
import { dropWrite, isHeld, putWrite, released, writesOf } from './outbox';
import { allDrafts, cursorOf, drop, localTable, valuesOf } from './tables';
import { isAwaited, isUploaded, mediaOf } from './uploads';

const KEEP_SENT_DAYS = 7;
const KEEP_CLOSED_DAYS = 365;
const PARTS_OF_A_TICKET = [
  'statusEvents',
  'ticketNotes',
  'submissions',
  'messages',
];

// By the server's clock, so that a wrong date on the phone clears nothing.
const daysAgo = (tables, days) =>
  new Date(
    Date.parse(cursorOf(tables).serverTime) - days * DAY_MS,
  ).toISOString();

const expiredWrites = tables => {
  const limit = daysAgo(tables, KEEP_SENT_DAYS);
  return writesOf(tables).filter(
    write =>
      write.settled &&
      write.acknowledgedAt < limit &&
      !mediaOf(tables, [write]).some(isAwaited),
  );
};

const IS_EXPIRED = {
  tickets: (ticket, limit) => ticket.removed || ticket.closedAt < limit,
  journeys: (journey, limit) =>
    journey.state === 'submitted' && journey.updatedAt < limit,
};

const expiredIds = (
  tables,
  collection,
  records = valuesOf(tables, collection),
) => {
  const limit = daysAgo(tables, KEEP_CLOSED_DAYS);
  const inUse = idsInUse(tables);
  return records
    .filter(record => IS_EXPIRED[collection](record, limit))
    .map(record => record.id)
    .filter(id => !inUse.has(id));
};

const dropOldTickets = tables => {
  const ids = new Set(expiredIds(tables, 'tickets'));
  return [
    ...PARTS_OF_A_TICKET.flatMap(table =>
      valuesOf(tables, table)
        .filter(record => ids.has(record.ticketId))
        .map(record => drop(table, record.id)),
    ),
    ...[...ids].flatMap(id => [
      drop(localTable(TICKET_NOTICE), id),
      drop('tickets', id),
    ]),
  ];
};

const dropOldJourneys = (tables, points) =>
  expiredIds(tables, 'journeys').flatMap(id => [
    ...points.replace(id, []),
    drop('journeys', id),
  ]);

/**
 * Those of `items` that no write names, and no draft mentions anywhere: nor
 * one that a refusal could bring back.
 */
const unusedMedia = (tables, items) => {
  const writes = writesOf(tables);
  const named = new Set(writes.flatMap(({ record }) => mediaIdsOf(record)));
  const drafts = JSON.stringify([
    allDrafts(tables),
    writes.map(write => write.draft),
  ]);
  return items.filter(({ id }) => !named.has(id) && !drafts.includes(id));
};

/** Deletes the media that `isCandidate` picks, unless something still uses it. */
export const removeMedia = async ({ replica, files }, isCandidate) => {
  let unused;
  await replica.commit(tables => {
    unused = unusedMedia(tables, valuesOf(tables, 'media').filter(isCandidate));
    return unused.map(({ id }) => drop('media', id));
  });
  for (const { localUri } of unused) await files.remove(localUri);
};

/** Deletes the media that `discarded` mentions, unless something still uses it. */
export const removeMediaOf = (account, discarded) => {
  const text = JSON.stringify(discarded);
  return removeMedia(account, item => text.includes(item.id));
};

const removeWithdrawnDocuments = async ({ replica, files }) => {
  const withdrawn = valuesOf(replica.tables(), 'downloads').filter(
    ({ id }) => !replica.row('documents', id),
  );
  await replica.commit(() => withdrawn.map(({ id }) => drop('downloads', id)));
  for (const { path } of withdrawn) await files.remove(path);
};

/** Clears what the server has had for long enough. Unsent work always stays. */
export const clearExpired = async ({ replica, archive, files }) => {
  await replica.commit(tables => expiredWrites(tables).map(dropWrite));
  await archive.bringBack(name =>
    name in IS_EXPIRED
      ? expiredIds(replica.tables(), name, archive.records(name))
      : [],
  );
  await replica.commit(dropOldTickets);
  await replica.commit(dropOldJourneys);
  await removeMedia({ replica, files }, isUploaded);
  await removeWithdrawnDocuments({ replica, files });
};

/** Before any screen opens: ends old holds, and deletes files that nothing owns. */
export const recover = async ({ replica, files, folder }) => {
  await replica.commit(tables =>
    writesOf(tables).filter(isHeld).map(released).map(putWrite),
  );
  // A discarded upload's row stays, or its record would show it as sent.
  await removeMedia({ replica, files }, item => !item.discarded);
  const owned = new Set([
    ...valuesOf(replica.tables(), 'media').map(item => item.localUri),
    ...valuesOf(replica.tables(), 'downloads').map(copy => copy.path),
  ]);
  for (const path of await files.list(folder)) {
    if (!owned.has(path)) await files.remove(path);
  }
};
