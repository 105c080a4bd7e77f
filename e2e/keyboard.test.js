import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUp } from './support/index.js';

test('buttons and choices answer a keyboard and a mouse', async t => {
  const { openPhone } = await setUp(t);
  const phone = await openPhone({ isMobile: false });
  const isChosen = name => phone.role('radio', name).isChecked();

  await phone.button('Settings').press('Enter');
  await phone.role('radio', 'Dark').press(' ');
  assert.equal(await isChosen('Dark'), true);
  await phone.role('radio', 'Light').click();
  assert.deepEqual(
    [await isChosen('Light'), await isChosen('Dark')],
    [true, false],
  );
});
