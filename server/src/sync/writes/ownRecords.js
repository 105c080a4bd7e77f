// The records that are the engineer's own business, not a ticket's.
import { checkExpense } from '#domain/expenses';
import {
  checkJourney,
  checkRecording,
  journeyForOffice,
} from '#domain/journeys';
import {
  checkLeave,
  checkLeaveCancellation,
  checkLeaveStillStands,
  leaveDays,
} from '#domain/leave';
import { found } from '#domain/problems';
import { checkTimeEntry, isOpenEntry } from '#domain/timeEntries';
import { assertValid } from '../../errors.js';
import { ukDay } from '../../ukTime.js';
import { assertRepeat } from '../sender.js';

const ownIn = ({ changes, engineer }, collection) =>
  changes.all(collection).filter(record => record.engineerId === engineer.id);

export function expenses(sender, expense, stored) {
  if (stored) return assertRepeat(stored, expense);
  const today = ukDay(Date.now());
  assertValid(checkExpense(expense, { today }));
  if (expense.ticketId) sender.ticket(expense.ticketId);
  sender.assertOwnsMedia('receiptMediaId', found(expense.receiptMediaId));
  sender.save('expenses', { ...expense, state: 'submitted' });
}

export function journeys(sender, journey, stored) {
  assertValid(checkRecording(journey, { journeys: ownIn(sender, 'journeys') }));
  if (stored?.state === 'submitted') return assertRepeat(stored, journey);
  assertValid(checkJourney(journey));
  if (journey.ticketId) sender.ticket(journey.ticketId);
  const kept = journeyForOffice(journey);
  sender.save('journeys', {
    ...kept,
    distanceMeters: Math.round(kept.distanceMeters),
  });
}

export function timeEntries(sender, entry, stored) {
  assertValid(checkTimeEntry(entry, { entries: ownIn(sender, 'timeEntries') }));
  if (stored && !isOpenEntry(stored)) return assertRepeat(stored, entry);
  sender.save('timeEntries', entry);
}

function changeLeave(sender, request, stored) {
  assertRepeat(stored, request);
  if (request.status !== 'cancelled') {
    assertValid(checkLeaveStillStands(stored));
  } else if (stored.status !== 'cancelled') {
    assertValid(checkLeaveCancellation(stored));
    sender.save('leave', { ...stored, status: 'cancelled' });
  }
}

export function leave(sender, request, stored) {
  if (stored) return changeLeave(sender, request, stored);
  // A request may be made and cancelled before the phone gets to send it.
  const status = request.status === 'cancelled' ? 'cancelled' : 'pending';
  const requests = status === 'pending' ? ownIn(sender, 'leave') : [];
  assertValid(checkLeave(request, { requests }));
  sender.save('leave', { ...request, status, days: leaveDays(request) });
}
