import { ENGINEER_COLLECTIONS, OFFICE_SCHEMAS } from '#domain/schemas/office';
import { cursorOf, joinJson, toInstant } from '../store/paging.js';
import { readFeedPage } from './feedPage.js';

const SENT_AS = { templateVersions: 'templates' };

// What the office puts, and what engineers send. The engineer comes on every page.
export const SYNCED_COLLECTIONS = [
  ...new Set([...Object.keys(OFFICE_SCHEMAS), ...ENGINEER_COLLECTIONS]),
].filter(name => name !== 'engineers');

const HAS_POSITION = ['statusEvents', 'ticketNotes'];

const withoutPosition = ({
  lat,
  lng,
  accuracy,
  distanceFromSiteMeters,
  ...record
}) => record;

function bodiesFor(engineer, { collection, colleague, bodies }) {
  if (!colleague || !HAS_POSITION.includes(collection)) return bodies;
  return JSON.parse(`[${bodies}]`)
    .map(record =>
      record.engineerId === engineer.id ? record : withoutPosition(record),
    )
    .map(record => JSON.stringify(record))
    .join(',');
}

/** The JSON of one page of what changed in an engineer's view after `since`. */
export async function pull(db, session, since) {
  const { company, engineer, epoch, clock } = session;
  const { lists, upTo } = await readFeedPage(db, session, cursorOf(since));
  const bodies = Object.fromEntries(SYNCED_COLLECTIONS.map(name => [name, '']));
  const removed = {};
  for (const list of lists) {
    const name = SENT_AS[list.collection] ?? list.collection;
    bodies[name] = bodiesFor(engineer, list);
    if (since && list.removed) removed[name] = list.removed.split('\n');
  }
  const page = {
    nextSince: toInstant(upTo),
    more: upTo < clock,
    serverTime: toInstant(Date.now()),
  };
  return joinJson({ ...page, epoch, company, engineer, removed }, bodies);
}
