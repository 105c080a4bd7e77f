import {
  bodyBytes,
  cursorOf,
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

const flaggedTicketIds = (db, companyId) =>
  db
    .selectFrom('records')
    .select('ticketId')
    .where('companyId', '=', companyId)
    .where('collection', 'in', FLAGGED_ON_TICKETS)
    .where('flagged', '=', 1);

async function filtersFor(
  db,
  companyId,
  collection,
  { ticketId, engineerId, flagged },
) {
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
  if (flagged === 'true') {
    filters.push(
      collection === 'tickets'
        ? ['id', 'in', flaggedTicketIds(db, companyId)]
        : ['flagged', '=', 1],
    );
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
        recordsOf(db, companyId, collection),
      )
      .where('updatedAt', '>', cursorOf(query.since))
      .where('updatedAt', '<=', upTo)
      .orderBy('updatedAt');

  const ahead = await between(clock)
    .select(['updatedAt as stamp', bodyBytes])
    .limit(PAGE_ROWS)
    .execute();
  const upTo = pageEnd(ahead, clock);
  const rows = await between(upTo).select('body').orderBy('position').execute();
  return joinJson(
    { nextSince: toInstant(upTo), more: upTo < clock },
    { items: rows.map(row => row.body) },
  );
}
