import { test } from 'node:test';
import { setUp } from './support/index.js';
import { openTicket } from './support/tickets.js';

const atDepth = ({ page }, depth) =>
  page.waitForFunction(wanted => (history.state?.depth ?? 0) === wanted, depth);

test("the browser's Back closes a sheet, then a screen, and leaves only from Today", async t => {
  const { addTicket, openPhone } = await setUp(t);
  const ticket = await addTicket();
  const phone = await openPhone();
  await phone.tap('Tickets');
  await openTicket(phone, ticket);
  await phone.tap('Manage');
  await atDepth(phone, 3);

  await phone.page.goBack();
  await phone.seeNo('Add a work note');
  await phone.button('Manage').waitFor();
  await phone.page.goBack();
  await phone.button('Sort').waitFor();
  await phone.tap('Back');

  await phone.tap('Settings');
  await phone.tap('Sign out');
  await atDepth(phone, 2);
  await phone.reload();
  await phone.button('Clock in').waitFor();
  await phone.page.goBack();
  await phone.page.waitForURL('about:blank');
});
