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

test('a double tap does not answer or dismiss the sheet that it opens', async t => {
  const { openPhone } = await setUp(t);
  const phone = await openPhone();
  await phone.page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.tap('Settings');
  await phone.button('Sign out').scrollIntoViewIfNeeded();
  const { x, y, width, height } = await phone.button('Sign out').boundingBox();
  const tap = () =>
    phone.page.touchscreen.tap(x + width * 0.75, y + height / 2);
  // However slow the machine, no time passes for the page between the taps.
  const devTools = await phone.context.newCDPSession(phone.page);
  const play = playbackRate =>
    devTools.send('Animation.setPlaybackRate', { playbackRate });

  await play(0);
  await tap();
  await phone.role('dialog').waitFor();
  await phone.page.evaluate(() => {
    window.ontouchend = ({ target }) =>
      (window.hitControl = Boolean(target.closest('button, .scrim')));
  });
  await tap();
  assert.equal(await phone.page.evaluate(() => window.hitControl), false);

  await play(1);
  await phone.tap('Sign out');
  await phone.field('Work e-mail').waitFor();
});
