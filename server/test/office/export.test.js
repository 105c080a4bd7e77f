import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EXPORTABLE } from '../../src/cli/collections.js';
import { onEachServer } from '../support/databases.js';
import { setDesk } from '../support/desk.js';
import {
  aJourney,
  aLeaveRequest,
  anAssessment,
  anExpense,
  aTicket,
  aTimeEntry,
} from '../support/records.js';
import { idsOf } from '../support/scene.js';

onEachServer('export', server => {
  test('CSV is in pounds, miles, hours and UK time', async t => {
    const { exportedRows, ann, ticketId } = await setDesk(t, server);
    await ann.send('expenses', anExpense({ ticketId }));
    await ann.send('journeys', aJourney({ points: [], distanceMeters: 8047 }));
    await ann.send(
      'timeEntries',
      aTimeEntry({
        clockIn: '2025-10-25T21:00:00Z',
        clockOut: '2025-10-26T06:15:00Z',
      }),
    );

    const [expense] = await exportedRows('expenses');
    assert.deepEqual(
      [
        expense.amountPounds,
        expense.vatPounds,
        expense.engineerName,
        expense.ticketReference,
      ],
      ['4.50', '0.75', 'Ann Ashe', 'T-1001'],
    );
    assert.equal((await exportedRows('journeys'))[0].miles, '5.0');
    const [shift] = await exportedRows('timeEntries');
    assert.deepEqual(
      [shift.clockIn, shift.clockOut, shift.hours],
      ['2025-10-25 22:00:00', '2025-10-26 06:15:00', '9.25'],
    );
  });

  test('a form gives its questions, answers and scores', async t => {
    const { exportedRows, ann, ticketId } = await setDesk(t, server);
    const height = {
      key: 'hazards',
      name: 'Height',
      likelihood: 3,
      severity: 4,
      residualLikelihood: 1,
      residualSeverity: 4,
      controls: ['Use a platform'],
    };
    await ann.send(
      'submissions',
      anAssessment({
        ticketId,
        values: { safe: false, hazards: ['Height'] },
        hazards: [height],
      }),
    );
    const [{ outcome, answers, hazards }] = await exportedRows('submissions');
    assert.deepEqual(
      [outcome, answers, hazards],
      [
        'stop',
        'Is it safe? No\nHazards: Height',
        'Height: 12 before controls, 4 after (Use a platform)',
      ],
    );
  });

  test('no cell runs as a formula, and numbers stay numbers', async t => {
    const fields = {
      customerName: '=1+1',
      siteAddress: '@A1',
      description: '-2+3',
      accessNotes: 'gate;=1+1',
    };
    const { exported } = await setDesk(t, server, fields);
    assert.match(
      await exported('tickets'),
      /,'=1\+1,'@A1,53.7997,-1.5492,,,"gate;=1\+1",'-2\+3,/,
    );
  });

  test('a range is of UK days, both included, and takes leave that touches it', async t => {
    const { exportedRows, fieldjob, office, ann } = await setDesk(t, server);
    const starts = {
      after: '07-31T23:00',
      last: '07-31T22:59',
      first: '06-30T23:00',
      before: '06-30T22:59',
    };
    await office.put(
      'tickets',
      Object.entries(starts).map(([id, start]) =>
        aTicket({
          id,
          assignedEngineerId: 'ann',
          scheduledStart: `2020-${start}:00Z`,
        }),
      ),
    );
    const { stdout } = await fieldjob(
      'export',
      'tickets',
      '--from',
      '01/07/2020',
      '--to',
      '2020-07-31',
      '--format',
      'json',
    );
    assert.deepEqual(idsOf(JSON.parse(stdout)), ['first', 'last']);

    await ann.send('leave', aLeaveRequest({ id: 'weekend' }));
    assert.deepEqual(
      idsOf(await exportedRows('leave', { from: '2099-01-05' })),
      ['weekend'],
    );
    assert.deepEqual(await exportedRows('leave', { from: '2099-01-06' }), []);
  });

  test('every collection has a header, even when it is empty', async t => {
    const { exported } = await setDesk(t, server);
    for (const collection of EXPORTABLE)
      assert.match(await exported(collection), /^id,/, collection);
  });
});
