import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  isOverdue,
  nextJob,
  orderDays,
  sortTickets,
  TICKET_FILTERS,
  workOfDay,
} from '../src/schedule.js';
import { TICKET_STATUSES } from '../src/ticketStatus.js';

const TODAY = '2027-01-06';

// Days and hours are January's, on this machine's own clock.
const at = (day, hour) => new Date(2027, 0, day, hour).toISOString();
const job = (id, day, hour, fields) => ({
  id,
  status: 'assigned',
  priority: 'normal',
  scheduledStart: at(day, hour),
  scheduledEnd: at(day, hour + 2),
  ...fields,
});
const idsOf = tickets => tickets.map(({ id }) => id);

test('each status falls under one filter, and a cancelled or moved ticket only under All', () => {
  const filtersOf = ticket =>
    Object.keys(TICKET_FILTERS)
      .filter(name => TICKET_FILTERS[name](ticket))
      .join();
  assert.deepEqual(
    TICKET_STATUSES.map(status => filtersOf({ status })),
    [
      'assigned,all',
      'inProgress,all',
      'inProgress,all',
      'inProgress,all',
      'completed,all',
      'all',
    ],
  );
  assert.equal(filtersOf({ status: 'on_site', removed: true }), 'all');
});

test('only an open ticket whose window has ended is overdue', () => {
  const ticket = job('a', 6, 9);
  const end = Date.parse(ticket.scheduledEnd);
  assert.equal(isOverdue(ticket, end), false);
  assert.equal(isOverdue(ticket, end + 1), true);
  assert.equal(isOverdue({ ...ticket, status: 'completed' }, end + 1), false);
});

test('tickets sort by time, priority or distance, and ties go by time', () => {
  const tickets = [
    job('unplaced', 6, 8, { siteLat: 0, siteLng: 0 }),
    job('far', 6, 11, { siteLat: 54, siteLng: -1, priority: 'urgent' }),
    job('near', 6, 10, { siteLat: 53.1, siteLng: -1, priority: 'low' }),
    job('middle', 6, 9, { siteLat: 53.5, siteLng: -1 }),
  ];
  const by = (sort, here) => idsOf(sortTickets(tickets, sort, here));
  assert.deepEqual(by('time'), ['unplaced', 'middle', 'near', 'far']);
  assert.deepEqual(by('priority'), ['far', 'unplaced', 'middle', 'near']);
  assert.deepEqual(by('distance', { lat: 53, lng: -1 }), [
    'near',
    'middle',
    'far',
    'unplaced',
  ]);
  assert.deepEqual(by('distance'), by('time'));
});

test('work to do reads forwards, finished work backwards, and All from today', () => {
  const days = ['2027-01-07', '2027-01-04', TODAY, '2027-01-05'];
  const order = filter =>
    orderDays(days, filter, TODAY)
      .map(day => day.at(-1))
      .join('');
  assert.deepEqual(['assigned', 'completed', 'all'].map(order), [
    '4567',
    '7654',
    '6754',
  ]);
});

test('a day has what touches it or was begun early, and keeps what is left open', () => {
  const tickets = [
    job('tomorrow', 7, 0),
    job('begunEarly', 7, 9, { status: 'travelling' }),
    job('afternoon', 6, 14),
    job('done', 6, 8, { status: 'completed' }),
    job('overnight', 5, 23),
    job('untilMidnight', 5, 22),
    job('started', 4, 9, { status: 'in_progress' }),
    job('doneBefore', 5, 9, { status: 'completed' }),
  ];
  const { today, earlier } = workOfDay(tickets, TODAY);
  assert.deepEqual(idsOf(today), [
    'overnight',
    'done',
    'afternoon',
    'begunEarly',
  ]);
  assert.deepEqual(idsOf(earlier), ['started', 'untilMidnight']);
});

test('the next job is the one in hand, else the first that is not waiting on the office', () => {
  const next = (...tickets) =>
    nextJob(workOfDay(tickets, TODAY), ({ hold }) => hold && { kind: hold })
      ?.id;
  const overdue = job('overdue', 5, 9);
  const nine = job('nine', 6, 9);
  const one = job('one', 6, 13);
  const begun = job('begun', 6, 11, { status: 'on_site' });

  assert.equal(next(overdue, nine, begun), 'begun');
  assert.equal(next(overdue, one, nine), 'nine');
  assert.equal(next(overdue, { ...nine, status: 'completed' }), 'overdue');
  assert.equal(next(one, { ...begun, hold: 'paused' }), 'begun');
  assert.equal(next(nine, { ...begun, hold: 'paused' }), 'nine');
  assert.equal(
    next(nine, { ...overdue, status: 'on_site', hold: 'paused' }),
    'overdue',
  );
  assert.equal(next(one, { ...begun, hold: 'no_access' }), 'one');
  assert.equal(next({ ...nine, hold: 'declined' }), undefined);
});
