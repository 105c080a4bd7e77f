import { ENGINEER_COLLECTIONS, OFFICE_SCHEMAS } from '#domain/schemas/office';
import { cursorOf, joinJson, toInstant } from '../store/paging.js';
import { readFeedPage } from './feedPage.js';

const SENT_AS = { templateVersions: 'templates' };

// What the office puts, and what engineers send. The engineer comes on every page.
export const SYNCED_COLLECTIONS = [
  ...new Set([...Object.keys(OFFICE_SCHEMAS), ...ENGINEER_COLLECTIONS]),
].filter(name => name !== 'engineers');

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
  const { rows, upTo } = await readFeedPage(db, session, cursorOf(since));
  rows.sort((a, b) => a.updatedAt - b.updatedAt || a.position - b.position);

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
