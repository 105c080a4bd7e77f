import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually, setUp } from './support/index.js';

async function startExpense(phone, merchant) {
  await phone.tap('Add expense');
  await phone.field('Amount').fill('4.50');
  await phone.field('Merchant').fill(merchant);
  await phone.role('radio', 'Parking').tap();
}

/** Runs in the page, and gives every value in every IndexedDB database. */
async function storedValues() {
  const result = request =>
    new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
  const values = [];
  for (const { name } of await indexedDB.databases()) {
    const database = await result(indexedDB.open(name));
    const entries = database.transaction('entries').objectStore('entries');
    values.push(...(await result(entries.getAll())));
  }
  return values.map(value =>
    value?.key
      ? {
          text: new TextDecoder().decode(value.data),
          extractable: value.key.extractable,
        }
      : value,
  );
}

test('the browser keeps the token encrypted, under a key that cannot be exported', async t => {
  const { engineer, openPhone } = await setUp(t);
  const phone = await openPhone({ as: null });
  const login = phone.page.waitForResponse('**/auth/login');
  await phone.signIn(engineer);
  const { token } = await (await login).json();

  const values = await phone.page.evaluate(storedValues);
  assert.ok(values.some(value => value?.extractable === false));
  assert.ok(!JSON.stringify(values).includes(token));
});

test('unsent work passes whole from one tab to the next, and is sent once', async t => {
  const { server, office, openPhone } = await setUp(t);
  const phone = await openPhone();
  await phone.goOffline();
  await phone.tap('Expenses');
  await startExpense(phone, 'First car park');
  await phone.tap('Submit');
  await phone.see('Expense submitted');

  const secondTab = await phone.context.newPage();
  await secondTab.goto(server.url);
  await secondTab.getByRole('button', { name: 'Use it here' }).tap();
  await secondTab.getByRole('button', { name: 'Expenses' }).tap();
  await secondTab.getByText('First car park').waitFor();

  await phone.page.bringToFront();
  await phone.tap('Use it here');
  await phone.tap('Expenses');
  await startExpense(phone, 'Second car park');
  await phone.tap('Submit');
  await phone.goOnline();

  await eventually(async () => {
    const expenses = await office.list('expenses');
    assert.deepEqual(
      expenses.map(({ merchant }) => merchant),
      ['First car park', 'Second car park'],
    );
  });
});
