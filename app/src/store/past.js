import { weakMapMemoize } from '@reduxjs/toolkit';
import { HISTORY, IN_HISTORY, pastTable } from '../sync/past';
import { byId, listOf, NONE } from './memo';
import { selectRows } from './tables';

const contentsOf = weakMapMemoize(volumes => [...volumes.values()].flat());

/** What a collection has in volumes, in no order. */
export const selectPastRecords = (state, collection) =>
  contentsOf(selectRows(state, pastTable(collection)));

const recalled = weakMapMemoize((histories, collection) =>
  byId(listOf(histories).flatMap(history => history[collection] ?? [])),
);

export const selectPastRecord = (state, collection, id) =>
  byId(selectPastRecords(state, collection)).get(id) ??
  recalled(selectRows(state, HISTORY), collection).get(id);

const isCurrent = (state, ticketId) =>
  selectRows(state, 'tickets').has(ticketId);

/** The past records among which a ticket's may be. A current ticket has none. */
export const selectPastOfTicket = (state, collection, ticketId) => {
  if (isCurrent(state, ticketId)) return NONE;
  return IN_HISTORY.includes(collection)
    ? (selectRows(state, HISTORY).get(ticketId)?.[collection] ?? NONE)
    : selectPastRecords(state, collection);
};

/** Whether lists are whole. Given a ticket that is current, that alone is enough. */
export const selectHasPast = (state, ticketId) =>
  state.syncStatus.hasPast || isCurrent(state, ticketId);

/** Whether a ticket's events, notes and forms are in memory. */
export const selectHasHistory = (state, ticketId) =>
  isCurrent(state, ticketId) || selectRows(state, HISTORY).has(ticketId);

export const loadPast =
  () =>
  async (dispatch, getState, { account }) =>
    account?.archive.open();

export const loadHistory =
  ticketId =>
  async (dispatch, getState, { account }) =>
    account?.replica.recall(ticketId);
