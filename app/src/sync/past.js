/**
 * Finished records leave their tables for the past, so that a start, a save
 * and a pull only handle current work. A record is in one place or the other.
 *
 * - `past:<collection>` holds volumes: arrays of records, read after the start.
 * - `history` holds each past ticket's events, notes and forms, read on demand.
 */
import { DAY_MS } from '@fieldjob/domain/dates';
import { isRecording } from '@fieldjob/domain/journeys';
import { isUnread } from '@fieldjob/domain/messages';
import { isOpen } from '@fieldjob/domain/ticketStatus';
import { isOpenEntry } from '@fieldjob/domain/timeEntries';
import { idsInUse } from './inUse';
import { inGroups } from './shelf';
import { applyChanges, drop, put, rowsOf, valuesOf } from './tables';

export const HISTORY = 'history';
export const IN_HISTORY = ['statusEvents', 'ticketNotes', 'submissions'];

// Today lists the day's finished jobs, whatever the phone's time zone.
const STAYS_CURRENT_MS = 2 * DAY_MS;

const IS_FINISHED = {
  tickets: (ticket, { longAgo }) =>
    !isOpen(ticket) && !ticket.removed && ticket.scheduledEnd < longAgo,
  messages: (message, { engineerId }) => !isUnread(message, engineerId),
  submissions: form => !form.ticketId,
  expenses: () => true,
  journeys: journey => !isRecording(journey),
  timeEntries: entry => !isOpenEntry(entry),
};

export const IN_VOLUMES = Object.keys(IS_FINISHED);

export const pastTable = collection => `past:${collection}`;

const historiesOf = (tables, tickets) => {
  const histories = new Map(tickets.map(({ id }) => [id, {}]));
  const drops = [];
  for (const collection of IN_HISTORY) {
    for (const record of valuesOf(tables, collection)) {
      const history = histories.get(record.ticketId);
      if (!history) continue;
      (history[collection] ??= []).push(record);
      drops.push(drop(collection, record.id));
    }
  }
  return { puts: [...histories].map(each => put(HISTORY, ...each)), drops };
};

// A long batch lands in order. Cut short, it leaves copies for `bringBack` to merge.
const fileVolume = (tables, collection, records, volumeId) => {
  const { puts = [], drops = [] } =
    collection === 'tickets' ? historiesOf(tables, records) : {};
  return [
    ...puts,
    put(pastTable(collection), volumeId, records),
    ...drops,
    ...records.map(({ id }) => drop(collection, id)),
  ];
};

/**
 * The changes that put away full volumes, at `most` so many of each collection.
 * Whatever belongs to a current ticket stays with it.
 */
export const putAway = (before, { serverTime, newId, volumeSize, most }) => {
  const inUse = idsInUse(before);
  const context = {
    longAgo: new Date(Date.parse(serverTime) - STAYS_CURRENT_MS).toISOString(),
    engineerId: rowsOf(before, 'meta').get('engineer')?.id,
  };
  let tables = before;

  return IN_VOLUMES.flatMap(collection => {
    const finished = valuesOf(tables, collection).filter(
      record =>
        IS_FINISHED[collection](record, context) &&
        !inUse.has(record.id) &&
        !rowsOf(tables, 'tickets').has(record.ticketId),
    );
    const changes = inGroups(finished, volumeSize)
      .filter(records => records.length === volumeSize)
      .slice(0, most)
      .flatMap(records => fileVolume(tables, collection, records, newId()));
    tables = applyChanges(tables, changes);
    return changes;
  });
};

/**
 * The changes that make `records` of one volume current again, with the
 * `histories` of those that are tickets. A copy that is current already wins,
 * and is saved again, since a move that failed may have cleared it from the disk.
 */
export const takeOut = (
  tables,
  { collection, volumeId, records, histories },
) => {
  const restore = (table, some) =>
    some.map(record =>
      put(table, record.id, rowsOf(tables, table).get(record.id) ?? record),
    );
  const rest = rowsOf(tables, pastTable(collection))
    .get(volumeId)
    .filter(record => !records.includes(record));

  return [
    ...restore(collection, records),
    ...[...histories.values()]
      .flatMap(Object.entries)
      .flatMap(([table, parts]) => restore(table, parts)),
    put(pastTable(collection), volumeId, rest.length > 0 ? rest : undefined),
    ...[...histories.keys()].map(id => drop(HISTORY, id)),
  ];
};
