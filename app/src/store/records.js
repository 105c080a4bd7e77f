import { weakMapMemoize } from '@reduxjs/toolkit';
import { templateKey } from '../sync/collections';
import { groupBy } from './groupBy';
import { listOf, NONE, stable } from './memo';
import { overlayOf } from './overlay';
import { selectEngineerId } from './session/selectors';
import { selectRows } from './tables';

// The view: the server's copy, with the engineer's own writes laid over it.

const inPushOrder = records =>
  [...records].sort((a, b) => (a.sequence ?? 0) - (b.sequence ?? 0));

const storedList = weakMapMemoize(rows =>
  inPushOrder(listOf(rows).filter(record => !record.removed)),
);

const storedByTicket = weakMapMemoize(rows =>
  groupBy(listOf(rows), record => record.ticketId),
);

const byId = weakMapMemoize(
  records => new Map(records.map(record => [record.id, record])),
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

const listView = weakMapMemoize((rows, overlay) =>
  overlay.length ? layOver(storedList(rows), rows, overlay) : storedList(rows),
);

// An id, unlike an object, is never collected, so this cache needs a limit.
const RECENT_ONLY = { maxSize: 1000 };

const ticketView = weakMapMemoize((rows, overlay, ticketId) => {
  const stored = inPushOrder(storedByTicket(rows).get(ticketId) ?? NONE);
  const records = layOver(stored, rows, overlay);
  return stable(
    'ticket',
    records.filter(record => record.ticketId === ticketId),
  );
}, RECENT_ONLY);

const selectOverlay = (state, collection) =>
  overlayOf(
    selectRows(state, 'outbox'),
    selectRows(state, collection),
    collection,
    selectEngineerId(state),
  );

/** A whole collection, in push order with unsent records last. */
export const selectRecords = (state, collection) =>
  listView(selectRows(state, collection), selectOverlay(state, collection));

/** One record. A ticket that has left the list is still found, with `removed`. */
export const selectRecord = (state, collection, id) =>
  byId(selectOverlay(state, collection)).get(id) ??
  selectRows(state, collection).get(id);

export const selectTicketRecords = (state, collection, ticketId) =>
  ticketView(
    selectRows(state, collection),
    selectOverlay(state, collection),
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
