import { sql } from 'kysely';
import { DAY_MS } from '#domain/dates';
import { EVERYONE } from '../store/collections.js';
import {
  bodyBytes,
  joinedBodies,
  PAGE_BYTES,
  PAGE_ROWS,
  pageEnd,
} from '../store/paging.js';
import { prepared } from '../store/prepared.js';

const YEAR_MS = 365 * DAY_MS;

const feedBetween = (db, companyId, after, upTo) =>
  db
    .selectFrom('feed')
    .leftJoin('records', join =>
      join
        .onRef('records.companyId', '=', 'feed.companyId')
        .onRef('records.collection', '=', 'feed.collection')
        .onRef('records.id', '=', 'feed.id')
        .on('feed.removed', '=', 0),
    )
    .where('feed.companyId', '=', companyId)
    .where('changedAt', '>', after)
    .where('changedAt', '<=', upTo);

const firstRows = query => query.orderBy('stamp').limit(sql.lit(PAGE_ROWS));

/** The first `{stamp, bytes}` after the cursor, read for each viewer in index order. */
function rowsAhead(db, companyId, engineerId, after, upTo) {
  const aheadOf = viewer => {
    const rows = feedBetween(db, companyId, after, upTo)
      .select(['changedAt as stamp', bodyBytes])
      .where('viewer', '=', viewer);
    return db.selectFrom(firstRows(rows).as('rows')).selectAll();
  };
  return firstRows(aheadOf(engineerId).unionAll(aheadOf(EVERYONE)));
}

const totalAhead = prepared((db, ...range) =>
  db
    .selectFrom(rowsAhead(db, ...range).as('ahead'))
    .select(({ fn }) => [
      fn.countAll().as('count'),
      fn.sum('bytes').as('bytes'),
      fn.max('stamp').as('last'),
    ]),
);

/** A row for each collection: its `bodies`, its `removed` ids a line each, and a `colleague` who wrote any. */
const readLists = prepared((db, companyId, engineerId, after, upTo, keptFrom) =>
  feedBetween(db, companyId, after, upTo)
    .leftJoin('records as ticket', join =>
      join
        .onRef('ticket.companyId', '=', 'records.companyId')
        .on('ticket.collection', '=', 'tickets')
        .onRef('ticket.id', '=', 'records.ticketId')
        .on('feed.collection', 'not in', ['expenses', 'journeys']),
    )
    .select([
      'feed.collection',
      joinedBodies(db),
      sql`string_agg(feed.id, ${'\n'}) filter (where records.id is null)`.as(
        'removed',
      ),
      sql`max(nullif(records."engineerId", ${engineerId}))`.as('colleague'),
    ])
    .where('viewer', 'in', [engineerId, EVERYONE])
    .where('feed.collection', '<>', 'engineers')
    .where(
      sql`coalesce(ticket."closedAt", records."closedAt", ${keptFrom})`,
      '>=',
      keptFrom,
    )
    .groupBy('feed.collection'),
);

/** One page of an engineer's view after the stamp `after`, as `{lists, upTo}`. */
export async function readFeedPage(db, { company, engineer, clock }, after) {
  const view = [db, company.id, engineer.id, after];
  const [ahead] = after < clock ? await totalAhead(...view, clock) : [];
  if (!ahead?.count) return { lists: [], upTo: clock };

  let upTo = ahead.count < PAGE_ROWS ? clock : ahead.last;
  if (ahead.bytes > PAGE_BYTES)
    upTo = pageEnd(await rowsAhead(...view, clock).execute(), clock);
  return { lists: await readLists(...view, upTo, Date.now() - YEAR_MS), upTo };
}
