import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '#domain/dates';
import { aWrite } from './support/clients.js';
import { onEachServer } from './support/databases.js';
import {
  aJourney,
  aLeaveRequest,
  anExpense,
  aTimeEntry,
  fromNow,
} from './support/records.js';
import { setScene } from './support/scene.js';

/** Pushes the records together, and gives each one's refusal code, or "applied". */
async function verdicts(engineer, collection, records) {
  const results = await engineer.push(
    records.map(record => aWrite(collection, record)),
  );
  return results.map(({ outcome, code }) => code ?? outcome);
}

onEachServer('expenses, journeys, time and leave', server => {
  test('an expense keeps the rules, cannot approve itself and is read-only', async () => {
    const { office, ann } = await setScene(server);
    const expense = anExpense({ state: 'approved' });
    assert.deepEqual(
      await verdicts(ann, 'expenses', [
        anExpense({ amountPence: 500001, receiptMediaId: 'r' }),
        anExpense({ vatPence: 451 }),
        anExpense({ amountPence: 4.5 }),
        anExpense({ state: 'draft' }),
        expense,
        { ...expense, amountPence: 999 },
      ]),
      [
        'amount_out_of_range',
        'vat_above_amount',
        'invalid',
        'invalid',
        'applied',
        'read_only',
      ],
    );
    const { state, amountPence } = await office.get('expenses', expense.id);
    assert.deepEqual([state, amountPence], ['submitted', 450]);
  });

  test("the server's today is London's", async t => {
    const { ann } = await setScene(server);
    t.mock.timers.enable({
      apis: ['Date'],
      now: Date.parse('2099-06-30T23:30:00Z'),
    });
    const dated = ['2099-07-01', '2099-07-02'].map(date => anExpense({ date }));
    assert.deepEqual(await verdicts(ann, 'expenses', dated), [
      'applied',
      'date_in_future',
    ]);
  });

  test('an expense is not approved before its receipt has arrived', async () => {
    const { office, ann } = await setScene(server);
    await ann.send(
      'expenses',
      anExpense({ id: 'e', amountPence: 2500, receiptMediaId: 'r' }),
    );
    const early = await office.request('PATCH', '/office/expenses/e', {
      state: 'approved',
    });
    assert.match(early.body.error.message, /receipt/);
    await ann.upload({ id: 'r', ownerType: 'expense', ownerId: 'e' });
    await office.patch('expenses', 'e', { state: 'approved' });
    assert.equal((await ann.pull()).expenses[0].state, 'approved');
  });

  test("a work journey is measured by the server; a private one's points are never stored", async () => {
    const { office, ann, ticketId } = await setScene(server);
    assert.deepEqual(
      await verdicts(ann, 'journeys', [
        aJourney({ ticketId, distanceMeters: 99999 }),
        aJourney({ type: 'private', distanceMeters: 8047 }),
        aJourney({ type: 'private', ticketId }),
      ]),
      ['applied', 'applied', 'private_journey_linked'],
    );
    const stored = await office.list('journeys');
    assert.deepEqual(
      stored.map(each => [each.distanceMeters, each.points.length]),
      [
        [1113, 2],
        [8047, 0],
      ],
    );
  });

  test('one journey records at a time, and each only moves forward', async () => {
    const { ann } = await setScene(server);
    const journey = aJourney();
    const recording = { ...journey, state: 'recording', endedAt: null };
    await ann.send('journeys', recording);
    assert.deepEqual(
      await verdicts(ann, 'journeys', [{ ...recording, id: 'other' }]),
      ['already_recording'],
    );
    assert.deepEqual(
      await verdicts(ann, 'journeys', [
        { ...journey, state: 'saved' },
        recording,
        { ...journey, purpose: 'Collect parts' },
        { ...journey, state: 'saved', purpose: 'Shopping' },
      ]),
      ['applied', 'journey_ended', 'applied', 'read_only'],
    );
    const [{ state, purpose, sequence }] = (await ann.pull()).journeys;
    assert.deepEqual(
      [state, purpose, sequence],
      ['submitted', 'Collect parts', 1],
    );
  });

  test('one time entry is open at a time, and a closed one never reopens', async () => {
    const { ann, bob } = await setScene(server);
    const entry = aTimeEntry();
    await ann.send('timeEntries', entry);
    assert.deepEqual(await verdicts(bob, 'timeEntries', [aTimeEntry()]), [
      'applied',
    ]);
    assert.deepEqual(await verdicts(ann, 'timeEntries', [aTimeEntry()]), [
      'already_clocked_in',
    ]);
    assert.deepEqual(
      await verdicts(ann, 'timeEntries', [
        { ...entry, clockOut: fromNow(-DAY_MS) },
        { ...entry, clockOut: fromNow(0) },
        entry,
        { ...entry, clockOut: fromNow(DAY_MS) },
        aTimeEntry(),
      ]),
      [
        'clock_out_before_clock_in',
        'applied',
        'entry_closed',
        'read_only',
        'applied',
      ],
    );
  });

  test('scenario: Clock ahead', async () => {
    const { office, ann, ticketId } = await setScene(server);
    const twoDaysFast = fromNow(2 * DAY_MS);
    await ann.push(
      [aWrite('timeEntries', aTimeEntry({ id: 't', clockIn: twoDaysFast }))],
      twoDaysFast,
    );
    const { nextSince } = await ann.pull();
    await office.patch('tickets', ticketId, { priority: 'high' });
    await ann.send(
      'timeEntries',
      aTimeEntry({ id: 't', clockOut: fromNow(0) }),
    );
    const {
      tickets,
      timeEntries: [entry],
    } = await ann.pull(nextSince);
    assert.deepEqual(
      [tickets[0].priority, entry.flags],
      ['high', ['wrong_clock']],
    );
    assert.ok(entry.clockIn < entry.clockOut);
  });

  test('leave is counted by the server, starts pending and may not overlap', async () => {
    const { office, ann, bob } = await setScene(server);
    assert.deepEqual(
      await verdicts(ann, 'leave', [
        aLeaveRequest({ id: 'l', days: 0.5, status: 'approved' }),
        aLeaveRequest({ startDate: '2099-01-05' }),
        aLeaveRequest({ startDate: '2099-01-10', endDate: '2099-01-10' }),
      ]),
      ['applied', 'leave_overlap', 'no_working_days'],
    );
    const { days, status } = await office.get('leave', 'l');
    assert.deepEqual([days, status], [2, 'pending']);
    assert.deepEqual(await verdicts(bob, 'leave', [aLeaveRequest()]), [
      'applied',
    ]);
  });

  test('scenario: Two halves of a day', async () => {
    const { office, ann } = await setScene(server);
    const day = { startDate: '2099-01-06', endDate: '2099-01-06' };
    await ann.send(
      'leave',
      aLeaveRequest({ id: 'morning', ...day, startHalf: true }),
    );
    assert.ok(
      (await office.patch('leave', 'morning', { status: 'approved' }))
        .decidedAt,
    );
    const { message } = await ann.send(
      'leave',
      aLeaveRequest({ ...day, endHalf: true }),
    );
    assert.match(message, /overlaps your approved leave from 6 Jan 2099/);
  });

  test('only pending leave can be cancelled, and a decision cannot make an overlap', async () => {
    const { office, ann } = await setScene(server);
    const approve = async id =>
      (
        await office.request('PATCH', `/office/leave/${id}`, {
          status: 'approved',
        })
      ).status;
    const [first, second, third] = ['first', 'second', 'third'].map(id =>
      aLeaveRequest({ id }),
    );
    assert.deepEqual(
      await verdicts(ann, 'leave', [
        first,
        { ...first, status: 'cancelled' },
        first,
        second,
      ]),
      ['applied', 'applied', 'leave_cancelled', 'applied'],
    );
    await office.patch('leave', 'second', { status: 'declined' });
    await ann.send('leave', third);
    assert.deepEqual(
      [await approve('first'), await approve('second'), await approve('third')],
      [422, 422, 200],
    );
    assert.deepEqual(
      await verdicts(ann, 'leave', [{ ...third, status: 'cancelled' }]),
      ['leave_not_pending'],
    );
  });
});
