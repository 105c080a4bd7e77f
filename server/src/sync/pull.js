import { DAY_MS } from '#domain/dates';
import { OFFICE_SCHEMAS, REVIEW_SCHEMAS } from '#domain/schemas/office';
import { EVERYONE } from '../store/collections.js';
import {
  bodyBytes,
  cursorOf,
  joinJson,
  PAGE_ROWS,
  pageEnd,
  toInstant,
} from '../store/paging.js';

const YEAR_MS = 365 * DAY_MS;

const SENT_AS = { templateVersions: 'templates' };

// What the office puts, and what engineers send. The engineer comes on every page.
export const SYNCED_COLLECTIONS = Object.keys({
  ...OFFICE_SCHEMAS,
  ...REVIEW_SCHEMAS,
}).filter(name => name !== 'engineers');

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

/** The first rows after the cursor, read for each viewer in index order. */
async function readAhead(db, { company, clock }, viewers, after) {
  const lists = await Promise.all(
    viewers.map(viewer =>
      feedBetween(db, company.id, after, clock)
        .select(['changedAt as stamp', bodyBytes])
        .where('viewer', '=', viewer)
        .orderBy('changedAt')
        .limit(PAGE_ROWS)
        .execute(),
    ),
  );
  return lists.flat().sort((a, b) => a.stamp - b.stamp);
}

async function readPage(db, companyId, viewers, after, upTo) {
  const rows = await feedBetween(db, companyId, after, upTo)
    .leftJoin('records as ticket', join =>
      join
        .onRef('ticket.companyId', '=', 'records.companyId')
        .on('ticket.collection', '=', 'tickets')
        .onRef('ticket.id', '=', 'records.ticketId')
        .on('feed.collection', 'not in', ['expenses', 'journeys']),
    )
    .select([
      'feed.collection',
      'feed.id',
      'records.body',
      'records.engineerId',
    ])
    .select(['records.updatedAt', 'records.position'])
    .where('viewer', 'in', viewers)
    .where('feed.collection', '<>', 'engineers')
    .where(
      eb =>
        eb.fn.coalesce(
          'ticket.closedAt',
          'records.closedAt',
          eb.val(Date.now()),
        ),
      '>',
      Date.now() - YEAR_MS,
    )
    .execute();
  return rows.sort(
    (a, b) => a.updatedAt - b.updatedAt || a.position - b.position,
  );
}

function bodyFor(engineer, { collection, engineerId, body }) {
  const hasPosition =
    collection === 'statusEvents' || collection === 'ticketNotes';
  if (!hasPosition || engineerId === engineer.id) return body;
  const { lat, lng, accuracy, distanceFromSiteMeters, ...withoutPosition } =
    JSON.parse(body);
  return JSON.stringify(withoutPosition);
}

/** The JSON of one page of what changed in an engineer's view after `since`. */
export async function pull(db, session, since) {
  const { company, engineer, epoch, clock } = session;
  const viewers = [engineer.id, EVERYONE];
  const after = cursorOf(since);
  const ahead =
    after < clock ? await readAhead(db, session, viewers, after) : [];
  const upTo = pageEnd(ahead, clock);
  const rows = ahead.length
    ? await readPage(db, company.id, viewers, after, upTo)
    : [];

  const lists = Object.fromEntries(SYNCED_COLLECTIONS.map(name => [name, []]));
  const removed = {};
  for (const row of rows) {
    const name = SENT_AS[row.collection] ?? row.collection;
    if (row.body) lists[name].push(bodyFor(engineer, row));
    else if (since) (removed[name] ??= []).push(row.id);
  }
  const page = {
    nextSince: toInstant(upTo),
    more: upTo < clock,
    serverTime: toInstant(Date.now()),
  };
  return joinJson({ ...page, epoch, company, engineer, removed }, lists);
}
