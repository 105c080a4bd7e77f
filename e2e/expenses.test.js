import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, localDate } from '#domain/dates';
import { eventually, setUp } from './support/index.js';
import {
  aPhoto,
  dragOver,
  officePhoto,
  pickFiles,
  takePhoto,
} from './support/media.js';

async function fillExpense(phone, { category, ...typed }) {
  await phone.tap('Add expense');
  for (const [label, text] of Object.entries(typed)) {
    await phone.field(label).fill(text);
  }
  await phone.role('radio', category).tap();
}

const row = (phone, words) =>
  phone.page.getByRole('button').filter({ hasText: words });

test('acceptance check 7: £25.00 with no receipt cannot be saved', async t => {
  const { office, addTicket, officeSees, openPhone } = await setUp(t);
  const ticket = await addTicket();
  const phone = await openPhone();
  await phone.tap('Expenses');
  await fillExpense(phone, { category: 'Tools', Amount: '25.00' });

  await phone.tap('Save');
  await phone.see('Receipt required over £10');

  // Cropping to the right-hand third leaves only white.
  await pickFiles(phone, aPhoto(900, 600));
  await dragOver(phone, phone.role('img', 'Crop frame'), [
    [0.07, 0.5],
    [0.4, 0.5],
    [0.65, 0.5],
  ]);
  await phone.tap('Use photo');
  await phone.seeNo('Receipt required over £10');
  await phone.tap('Ticket, No ticket');
  await phone.role('radio', /T-1001/).tap();
  await phone.tap('Save');
  await row(phone, 'Draft').tap();
  await phone.tap('Submit');

  const expense = await officeSees('expenses');
  await officeSees('media');
  const receipt = await officePhoto(office, expense.receiptMediaId);
  assert.deepEqual([expense.amountPence, expense.ticketId], [2500, ticket.id]);
  assert.ok(Math.abs(receipt.width - 300) < 20, `${receipt.width} px wide`);
  assert.ok(receipt.brightnessAt([0.02, 0.5]) > 240);

  await office.patch('expenses', expense.id, { state: 'approved' });
  await row(phone, 'Approved').tap();
  await phone.see('The office approved this expense');
  assert.equal(await phone.field('Amount').count(), 0);
});

test('offline, pasted amounts and half-typed text outlive a restart, then sync', async t => {
  const { office, officeSees, openPhone } = await setUp(t);
  const phone = await openPhone();
  await phone.goOffline();
  await phone.tap('Expenses');

  await fillExpense(phone, { category: 'Materials', Amount: '£1,250.00' });
  await takePhoto(phone);
  await phone.tap('Submit');
  await row(phone, '£1,250.00').getByText('Waiting to sync').waitFor();

  await fillExpense(phone, {
    category: 'Fuel',
    Amount: '12,50',
    Notes: 'Half a sen',
  });
  await phone.reload();
  await phone.tap('Expenses');
  await phone.see('Total £1,250.00');
  await row(phone, 'Unfinished').tap();
  assert.equal(await phone.field('Notes').inputValue(), 'Half a sen');
  await takePhoto(phone);
  await phone.tap('Submit');
  await phone.see('Total £1,262.50');

  await phone.goOnline();
  await officeSees('expenses', ({ amountPence }) => amountPence === 1250);
  const large = await officeSees(
    'expenses',
    ({ amountPence }) => amountPence === 125000,
  );
  await office.patch('expenses', large.id, { state: 'rejected' });
  await row(phone, 'Rejected').waitFor();
  await phone.see('Total £12.50');
});

test('a refused expense comes back with its reason, to correct or delete', async t => {
  const { office, officeSees, openPhone } = await setUp(t);
  const phone = await openPhone({
    prepare: ({ context }) =>
      context.clock.setSystemTime(Date.now() + 3 * DAY_MS),
  });
  await phone.tap('Expenses');
  for (const Merchant of ['NCP', 'Q-Park']) {
    await fillExpense(phone, { category: 'Parking', Amount: '4', Merchant });
    await phone.tap('Submit');
    await row(phone, Merchant)
      .getByText('The date cannot be in the future')
      .waitFor();
  }

  await row(phone, 'Q-Park').tap();
  await phone.tap('Delete draft');
  await phone.tap('Delete');
  await row(phone, 'NCP').tap();
  await phone.see('This expense was refused');
  await phone.field('Date').fill(localDate(Date.now() - DAY_MS));
  await phone.tap('Submit');

  await officeSees('expenses', ({ merchant }) => merchant === 'NCP');
  await row(phone, 'Submitted').waitFor();
  assert.equal(await row(phone, 'Q-Park').count(), 0);
  assert.equal((await office.list('expenses')).length, 1);
});

test('a failed upload shows Retry, and three taps on it make one item', async t => {
  const { office, openPhone } = await setUp(t);
  const phone = await openPhone({ serviceWorkers: 'block' });
  // A refusal is never retried by itself, so only a tap can send the file.
  await phone.page.route('**/media', route => route.fulfill({ status: 413 }));
  await phone.tap('Expenses');
  await fillExpense(phone, { category: 'Fuel', Amount: '60' });
  await takePhoto(phone);
  await phone.tap('Submit');
  await row(phone, 'Receipt not sent').tap();

  const held = [];
  await phone.page.route('**/media', route => held.push(route));
  const { x, y } = await phone.button('Retry').boundingBox();
  for (let taps = 0; taps < 3; taps += 1) {
    await phone.page.touchscreen.tap(x + 20, y + 20);
  }
  await phone.role('progressbar', 'Uploading').waitFor();
  await eventually(() => held[0].continue());

  await phone.see(/^Sent$/);
  assert.equal(held.length, 1);
  assert.equal((await office.list('media')).length, 1);
});
