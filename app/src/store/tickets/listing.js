import { localDate } from '@fieldjob/domain/dates';
import {
  orderDays,
  sortTickets,
  TICKET_FILTERS,
} from '@fieldjob/domain/schedule';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { groupBy } from '../groupBy';

export const dayOf = weakMapMemoize(ticket => localDate(ticket.scheduledStart));

/** The tickets that pass each filter, by the filter's name. */
export const byFilter = weakMapMemoize(tickets =>
  Object.fromEntries(
    Object.entries(TICKET_FILTERS).map(([name, passes]) => [
      name,
      tickets.filter(passes),
    ]),
  ),
);

export const byDay = weakMapMemoize(tickets => groupBy(tickets, dayOf));

/** The first `limit` tickets of a list as `{day, total, data}`. Only those days are sorted. */
export const listDays = (tickets, { filter, sort, here, today, limit }) => {
  const days = byDay(byFilter(tickets)[filter]);
  const listed = [];
  let room = limit;
  for (const day of orderDays(days.keys(), filter, today)) {
    if (room <= 0) break;
    const sorted = sortTickets(days.get(day), sort, here);
    listed.push({ day, total: sorted.length, data: sorted.slice(0, room) });
    room -= sorted.length;
  }
  return listed;
};
