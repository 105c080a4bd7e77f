// Which tickets an engineer sees where, and in what order.
import { toMs } from './dates.js';
import { metersFromSite } from './geo.js';
import { isOpen, isUnderWay, PRIORITIES } from './ticketStatus.js';

// Cancelled tickets, and those taken from the engineer, show only under All.
export const TICKET_FILTERS = {
  assigned: ticket => ticket.status === 'assigned' && !ticket.removed,
  inProgress: ticket => isUnderWay(ticket) && !ticket.removed,
  completed: ticket => ticket.status === 'completed',
  all: () => true,
};

// What orders a day's tickets, lowest first. Ties go by time.
const SORT_KEYS = {
  time: () => 0,
  priority: ticket => -PRIORITIES.indexOf(ticket.priority),
  distance: (ticket, here) => metersFromSite(ticket, here) ?? Number.MAX_VALUE,
};

export const TICKET_SORTS = Object.keys(SORT_KEYS);

export const isOverdue = (ticket, now) =>
  isOpen(ticket) && !ticket.removed && toMs(ticket.scheduledEnd) < now;

export const sortTickets = (tickets, sort, here) =>
  tickets
    .map(ticket => ({
      ticket,
      key: SORT_KEYS[sort](ticket, here),
      start: toMs(ticket.scheduledStart),
    }))
    .sort((a, b) => a.key - b.key || a.start - b.start)
    .map(({ ticket }) => ticket);

// Work still to do reads forwards and finished work backwards. All begins at today, then looks back.
export const orderDays = (days, filter, today) => {
  const forwards = [...days].sort();
  if (filter === 'completed') return forwards.reverse();
  if (filter !== 'all') return forwards;
  return [
    ...forwards.filter(day => day >= today),
    ...forwards.filter(day => day < today).reverse(),
  ];
};

/**
 * A day's work, by time. `today` has each ticket whose window touches the day, and any that was
 * begun ahead of its own. `earlier` has those still open from before.
 */
export const workOfDay = (tickets, day) => {
  // The server writes every instant in one form, so years of tickets compare as text, unparsed.
  const [dawn, dusk] = ['00:00:00', '23:59:59.999'].map(time =>
    new Date(`${day}T${time}`).toISOString(),
  );
  const today = [];
  const earlier = [];
  for (const ticket of tickets) {
    if (ticket.scheduledStart < dawn && ticket.scheduledEnd <= dawn) {
      if (isOpen(ticket)) earlier.push(ticket);
    } else if (ticket.scheduledStart <= dusk || isUnderWay(ticket)) {
      today.push(ticket);
    }
  }
  return {
    today: sortTickets(today, 'time'),
    earlier: sortTickets(earlier, 'time'),
  };
};

/**
 * The job in hand, else the first by time of today's and the paused ones, else one left over. A job
 * that waits on the office is never next. `holdOf(ticket)` gives the note that has a ticket on hold.
 */
export const nextJob = ({ today, earlier }, holdOf) => {
  const open = today.filter(isOpen);
  const isFree = ticket => !holdOf(ticket);
  const isPaused = ticket => holdOf(ticket)?.kind === 'paused';
  return (
    [...open, ...earlier].filter(isUnderWay).find(isFree) ??
    earlier.filter(isUnderWay).find(isPaused) ??
    open.find(ticket => isFree(ticket) || isPaused(ticket)) ??
    earlier.find(isFree)
  );
};
