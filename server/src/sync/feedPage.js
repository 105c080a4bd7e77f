import { sql } from 'kysely';
import { DAY_MS } from '#domain/dates';
import { EVERYONE } from '../store/collections.js';
import { bodyBytes, PAGE_BYTES, PAGE_ROWS, pageEnd } from '../store/paging.js';
import { prepared } from '../store/prepared.js';

const YEAR_MS = 365 * DAY_MS;
// A page of bodies no larger than this is within its limit.
const SMALL_BYTES = Math.floor(PAGE_BYTES / PAGE_ROWS);
const ANY_BYTES = 2 ** 30;

const feedBetween = (db, companyId, after, upTo) =>
  db
    .selectFrom('feed')
    .where('feed.companyId', '=', companyId)
    .where('changedAt', '>', after)
    .where('changedAt', '<=', upTo);

const firstPage = query => query.orderBy('changedAt').limit(sql.lit(PAGE_ROWS));

/** How many rows, up to a page, follow the cursor, and the last one's stamp. */
const lookAhead = prepared((db, companyId, engineerId, after, upTo) => {
  const stampsOf = viewer => {
    const stamps = feedBetween(db, companyId, after, upTo)
      .select('changedAt')
      .where('viewer', '=', viewer);
    return db.selectFrom(firstPage(stamps).as('stamps')).select('changedAt');
  };
  const both = stampsOf(engineerId).unionAll(stampsOf(EVERYONE));
  return db
    .selectFrom(firstPage(both).as('page'))
    .select(({ fn }) => [
      fn.countAll().as('count'),
      fn.max('changedAt').as('last'),
    ]);
});

/** A body over `maxBytes` is left out. A removed record has no `bytes` either. */
const readRows = prepared(
  (db, companyId, engineerId, after, upTo, keptFrom, maxBytes) =>
    feedBetween(db, companyId, after, upTo)
      .leftJoin('records', join =>
        join
          .onRef('records.companyId', '=', 'feed.companyId')
          .onRef('records.collection', '=', 'feed.collection')
          .onRef('records.id', '=', 'feed.id')
          .on('feed.removed', '=', 0),
      )
      .leftJoin('records as ticket', join =>
        join
          .onRef('ticket.companyId', '=', 'records.companyId')
          .on('ticket.collection', '=', 'tickets')
          .onRef('ticket.id', '=', 'records.ticketId')
          .on('feed.collection', 'not in', ['expenses', 'journeys']),
      )
      .select(['feed.collection', 'feed.id', 'changedAt as stamp', bodyBytes])
      .select(['records.engineerId', 'records.updatedAt', 'records.position'])
      .select(
        sql`case when ${bodyBytes.expression} <= ${maxBytes} then records.body end`.as(
          'body',
        ),
      )
      .where('viewer', 'in', [engineerId, EVERYONE])
      .where('feed.collection', '<>', 'engineers')
      .where(
        sql`coalesce(ticket."closedAt", records."closedAt", ${keptFrom})`,
        '>=',
        keptFrom,
      ),
);

/** One page of an engineer's view after the stamp `after`, as `{rows, upTo}`. */
export async function readFeedPage(db, { company, engineer, clock }, after) {
  const view = [db, company.id, engineer.id, after];
  const [ahead] = after < clock ? await lookAhead(...view, clock) : [];
  if (!ahead?.count) return { rows: [], upTo: clock };

  const keptFrom = Date.now() - YEAR_MS;
  const upTo = ahead.count < PAGE_ROWS ? clock : ahead.last;
  const rows = await readRows(...view, upTo, keptFrom, SMALL_BYTES);
  if (rows.every(row => row.body || !row.bytes)) return { rows, upTo };

  // Large records may end the page sooner, and only then are they read.
  const end = pageEnd(
    rows.sort((a, b) => a.stamp - b.stamp),
    upTo,
  );
  return { rows: await readRows(...view, end, keptFrom, ANY_BYTES), upTo: end };
}
