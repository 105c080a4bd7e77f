import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUp } from './support/index.js';
import { dragOver } from './support/media.js';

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

test('a finger that wobbles presses a control once, and one that slides off does not', async t => {
  const { openPhone } = await setUp(t);
  const phone = await openPhone();
  await phone.tap('Leave');
  await phone.tap('Request leave');
  const halfDay = phone.role('switch', 'Half day at the start');
  const drag = (...path) => dragOver(phone, halfDay, [[0.5, 0.5], ...path]);

  await drag([0.7, 0.5], [0.9, 0.5]);
  await drag([0.51, 0.55]);
  await phone.tap('Submit');
  await phone.see('This is required');
  assert.equal(await halfDay.isChecked(), true);
});
