import { sql } from 'kysely';
import {
  bodyBytes,
  cursorOf,
  joinedBodies,
  joinJson,
  PAGE_ROWS,
  pageEnd,
  toInstant,
} from '../store/paging.js';
import { findRecords, recordsOf } from '../store/records.js';

const FLAGGED_ON_TICKETS = ['statusEvents', 'submissions', 'ticketNotes'];

/** A file knows only its owner, which may have arrived after it. */
async function mediaIdsOn(db, companyId, ticketId) {
  const owners = await Promise.all(
    ['submissions', 'ticketNotes', 'expenses'].map(collection =>
      findRecords(db, companyId, collection, 'ticketId', [ticketId]),
    ),
  );
  return owners
    .flat()
    .flatMap(owner => owner.mediaIds ?? owner.receiptMediaId ?? [])
    .filter(id => !id.includes('\0'));
}

/**
 * Stands in for the table of records. A new flag does not change its ticket, so
 * each is stamped with the later of the two: a poll with `since` then finds it.
 */
function flaggedTickets(db, companyId) {
  const flags = db
    .selectFrom('records')
    .select(eb => ['ticketId', eb.fn.max('updatedAt').as('raisedAt')])
    .where('companyId', '=', companyId)
    .where('collection', 'in', FLAGGED_ON_TICKETS)
    .where('flagged', '=', 1)
    .groupBy('ticketId');
  const stamp = sql`case when "raisedAt" > "updatedAt" then "raisedAt" else "updatedAt" end`;
  return db.selectFrom(
    recordsOf(db, companyId, 'tickets')
      .innerJoin(flags.as('flags'), 'flags.ticketId', 'records.id')
      .select(['id', 'engineerId', 'position', 'body', stamp.as('updatedAt')])
      .as('records'),
  );
}

function rowsOf(db, companyId, collection, { flagged }) {
  const all = recordsOf(db, companyId, collection);
  if (flagged !== 'true') return all;
  return collection === 'tickets'
    ? flaggedTickets(db, companyId)
    : all.where('flagged', '=', 1);
}

async function filtersFor(db, companyId, collection, { ticketId, engineerId }) {
  const filters = [];
  if (engineerId) {
    filters.push([
      collection === 'engineers' ? 'id' : 'engineerId',
      '=',
      engineerId,
    ]);
  }
  if (ticketId && collection === 'media') {
    filters.push([
      'id',
      'in',
      ['', ...(await mediaIdsOn(db, companyId, ticketId))],
    ]);
  } else if (ticketId) {
    filters.push([collection === 'tickets' ? 'id' : 'ticketId', '=', ticketId]);
  }
  return filters;
}

/** The JSON of one page of a collection, in the order of change, up to `clock`. */
export async function listRecords(db, companyId, clock, collection, query) {
  const filters = await filtersFor(db, companyId, collection, query);
  const between = upTo =>
    filters
      .reduce(
        (rows, filter) => rows.where(...filter),
        rowsOf(db, companyId, collection, query),
      )
      .where('updatedAt', '>', cursorOf(query.since))
      .where('updatedAt', '<=', upTo);

  const ahead = await between(clock)
    .select(['updatedAt as stamp', bodyBytes])
    .orderBy('updatedAt')
    .limit(PAGE_ROWS)
    .execute();
  const upTo = pageEnd(ahead, clock);
  const [{ bodies }] = await between(upTo).select(joinedBodies(db)).execute();
  return joinJson(
    { nextSince: toInstant(upTo), more: upTo < clock },
    { items: bodies },
  );
}
