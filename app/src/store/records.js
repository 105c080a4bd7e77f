import { weakMapMemoize } from '@reduxjs/toolkit';
import { templateKey } from '../sync/collections';
import { byField } from './groupBy';
import { byId, listOf, NONE, stable } from './memo';
import { overlayOf } from './overlay';
import {
  selectPastOfTicket,
  selectPastRecord,
  selectPastRecords,
} from './past';
import { selectEngineerId } from './session/selectors';
import { selectRows } from './tables';

// The view: the server's copy, with the engineer's own writes laid over it.

const inPushOrder = records =>
  [...records].sort((a, b) => (a.sequence ?? 0) - (b.sequence ?? 0));

const storedList = weakMapMemoize((rows, past) =>
  inPushOrder(past.concat(listOf(rows).filter(record => !record.removed))),
);

const layOver = (stored, rows, overlay) => {
  const records = [...stored];
  for (const record of overlay.filter(({ removed }) => !removed)) {
    const position = rows.has(record.id)
      ? stored.indexOf(rows.get(record.id))
      : -1;
    records[position < 0 ? records.length : position] = record;
  }
  return records;
};

const listView = weakMapMemoize((rows, past, overlay) => {
  const stored = storedList(rows, past);
  return overlay.length ? layOver(stored, rows, overlay) : stored;
});

// An id, unlike an object, is never collected, so this cache needs a limit.
const RECENT_ONLY = { maxSize: 1000 };

const groupView = weakMapMemoize((rows, past, overlay, field, value) => {
  const stored = [past, listOf(rows)].flatMap(
    records => byField(records, field).get(value) ?? NONE,
  );
  const records = layOver(inPushOrder(stored), rows, overlay);
  return stable(
    field,
    records.filter(record => record[field] === value),
  );
}, RECENT_ONLY);

const selectOverlay = (state, collection) =>
  overlayOf(
    selectRows(state, 'outbox'),
    selectRows(state, collection),
    collection,
    selectEngineerId(state),
  );

const selectList = (state, collection, past) =>
  listView(
    selectRows(state, collection),
    past,
    selectOverlay(state, collection),
  );

const selectGroup = (state, collection, past, ...match) =>
  groupView(
    selectRows(state, collection),
    past,
    selectOverlay(state, collection),
    ...match,
  );

/** A whole collection, in push order with unsent records last. */
export const selectRecords = (state, collection) =>
  selectList(state, collection, selectPastRecords(state, collection));

/** The same without the past. All that is open, unread, unsent or due today is here. */
export const selectCurrentRecords = (state, collection) =>
  selectList(state, collection, NONE);

/** One record. A ticket that has left the list is still found, with `removed`. */
export const selectRecord = (state, collection, id) =>
  byId(selectOverlay(state, collection)).get(id) ??
  selectRows(state, collection).get(id) ??
  (id ? selectPastRecord(state, collection, id) : undefined);

/** The records whose `field` has that value. */
export const selectRecordsBy = (state, collection, field, value) =>
  selectGroup(
    state,
    collection,
    selectPastRecords(state, collection),
    field,
    value,
  );

export const selectTicketRecords = (state, collection, ticketId) =>
  selectGroup(
    state,
    collection,
    selectPastOfTicket(state, collection, ticketId),
    'ticketId',
    ticketId,
  );

const latestTemplates = weakMapMemoize(rows =>
  byId([...rows.values()].sort((a, b) => a.version - b.version)),
);

/** The newest version of each template, as a Map by id. */
export const selectLatestTemplates = state =>
  latestTemplates(selectRows(state, 'templates'));

/** That version of a template, or the newest when none is given. */
export const selectTemplate = (state, id, version) =>
  version === undefined
    ? selectLatestTemplates(state).get(id)
    : selectRows(state, 'templates').get(templateKey(id, version));
