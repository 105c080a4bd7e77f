import { mediaIdsOf } from './collections';
import { TICKET_NOTICE } from './notices';
import { dropWrite, isHeld, putWrite, released, writesOf } from './outbox';
import { allDrafts, cursorOf, drop, localTable, valuesOf } from './tables';
import { isAwaited, isUploaded, mediaOf } from './uploads';

const DAY_MS = 24 * 60 * 60 * 1000;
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

const expiredTicketIds = tables => {
  const limit = daysAgo(tables, KEEP_CLOSED_DAYS);
  const isExpired = ticket => ticket.removed || ticket.closedAt < limit;
  const inUse = new Set(
    [
      ...allDrafts(tables),
      ...writesOf(tables).map(write => write.record),
      ...valuesOf(tables, localTable(TICKET_NOTICE)).filter(n => !n.dismissed),
    ].map(work => work.ticketId),
  );
  return new Set(
    valuesOf(tables, 'tickets')
      .filter(ticket => isExpired(ticket) && !inUse.has(ticket.id))
      .map(ticket => ticket.id),
  );
};

const dropTickets = (tables, ids) => [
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

const dropOldJourneys = (tables, points) => {
  const limit = daysAgo(tables, KEEP_CLOSED_DAYS);
  return valuesOf(tables, 'journeys')
    .filter(
      ({ state, updatedAt }) => state === 'submitted' && updatedAt < limit,
    )
    .flatMap(({ id }) => [...points.replace(id, []), drop('journeys', id)]);
};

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
export const clearExpired = async ({ replica, files }) => {
  await replica.commit(tables => expiredWrites(tables).map(dropWrite));
  await replica.commit(tables => dropTickets(tables, expiredTicketIds(tables)));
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
