// The timesheet, leave and the morning's vehicle check.
import { DAY_MS, HOUR_MS, localDate } from '#domain/dates';
import { SAM } from '../../../server/src/demo/people.js';
import { signIn } from '../../../server/test/support/clients.js';
import { aTimeEntry, fromNow } from '../../../server/test/support/records.js';
import { choice } from '../forms.js';

async function clock({ phone, server, go, pass, see, back, close }) {
  await pass('Timesheet', 'Timesheet', 'This week');
  await pass('Previous week', 'Previous week', 'Week from');
  const otherPhone = await signIn(server.url, SAM);
  const leftOpen = aTimeEntry({ clockIn: fromNow(-17 * HOUR_MS) });
  await otherPhone.send('timeEntries', leftOpen);
  await see('Long shift', 'Are you still working?');
  await go('Correct times sheet', 'Correct times', 'Stay clocked in');
  await close('Correct times sheet', 'Save');
  await go('Clocked in', 'Clock in', 'Clock out');
  await phone.field('Note').fill('On call for the bakery');
  await pass('Clocked out', 'Clock out', 'Not clocked in');
  await back('Timesheet');
}

async function requestLeave({ phone, go, pass, back, peek }) {
  const inDays = days => localDate(Date.now() + days * DAY_MS);
  await go('Leave', 'Leave', 'Request leave');
  await pass('Leave form', 'Request leave', 'Start date');
  await go('Leave errors', 'Submit', 'This is required');
  await phone.field('Start date').fill(inDays(90));
  await phone.field('End date').fill(inDays(96));

  await pass('Submit leave', 'Submit', 'Leave requested');
  await peek('Cancel leave sheet', 'Cancel request', 'Cancel this request?');
  await back('Leave');
}

async function checkVan({ phone, go, pass, back }) {
  await go('Vehicle checks', 'Vehicle checks', 'Start check');
  await pass('Vehicle check', 'Start check', 'Tyres and wheels');
  const fail = choice(phone, 'Tyres and wheels', 'Fail');
  await go('Failed item', fail, 'what is wrong');
  await back('a form');
  await back('Vehicle checks');
}

export async function time(tour) {
  await clock(tour);
  await requestLeave(tour);
  await checkVan(tour);
}
