import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUp } from './support/index.js';

const [FRIDAY, MONDAY, TUESDAY] = ['2030-03-01', '2030-03-04', '2030-03-05'];

async function fillRequest(phone, start, end) {
  await phone.tap('Request leave');
  await phone.field('Start date').fill(start);
  await phone.field('End date').fill(end);
}

test('acceptance check 10: Friday to Monday is 2 days, and an overlap with approved leave is refused', async t => {
  const { office, openPhone, officeSees } = await setUp(t);
  const phone = await openPhone();
  await phone.tap('Leave');
  await fillRequest(phone, FRIDAY, MONDAY);
  await phone.see('2 days');
  await phone.tap('Submit');
  const { id, days } = await officeSees('leave');
  assert.equal(days, 2);

  await office.patch('leave', id, { status: 'approved' });
  await phone.see('Approved');
  assert.equal(await phone.button('Cancel request').count(), 0);
  await fillRequest(phone, MONDAY, TUESDAY);
  await phone.tap('Submit');
  await phone.see(
    'This overlaps your approved leave from 1 Mar 2030 to 4 Mar 2030',
  );
  assert.equal((await office.list('leave')).length, 1);
});

test('leave is requested offline, and cancelled while it is pending', async t => {
  const { openPhone, officeSees } = await setUp(t);
  const phone = await openPhone();
  await phone.goOffline();
  await phone.tap('Leave');
  await fillRequest(phone, MONDAY, TUESDAY);
  await phone.role('switch', 'Half day at the end').tap();
  await phone.field('Reason').fill('Moving house');
  await phone.tap('Submit');
  await phone.see('Pending');

  await phone.goOnline();
  const { days, reason } = await officeSees('leave');
  assert.deepEqual([days, reason], [1.5, 'Moving house']);
  await phone.tap('Cancel request');
  await phone.see('Cancel this request?');
  await phone.tap('Cancel request');
  await officeSees('leave', request => request.status === 'cancelled');
});
