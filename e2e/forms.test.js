import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  choice,
  choose,
  openForm,
  sign,
  submitSignOff,
} from './support/forms.js';
import { eventually, setUp } from './support/index.js';
import { aPhoto, pickFiles, takePhoto } from './support/media.js';
import { openTicket } from './support/tickets.js';

const field = (type, label, more) => ({
  key: label,
  type,
  label,
  required: true,
  ...more,
});
const survey = fields => ({
  id: 'survey',
  name: 'Survey',
  kind: 'general',
  fields,
});

/** A phone that has a new ticket's form open: the template's, or else the sign-off. */
async function withFormOpen(t, template) {
  const scene = await setUp(t);
  if (template) await scene.office.put('templates', [template]);
  const ticket = await scene.addTicket({
    requiredTemplateIds: template ? [template.id] : [],
  });
  const phone = await scene.openPhone();
  await openTicket(phone, ticket);
  await openForm(phone, template?.name ?? 'Sign-off');
  return { ...scene, ticket, phone };
}

test('acceptance check 5: a sign-off with no signature shows a required error and is not submitted', async t => {
  const { phone, office } = await withFormOpen(t);
  await phone.field('Customer name').fill('Pat Lee');
  await phone.tap('Submit');

  await phone.see('1 answer needs attention');
  await phone.see('This is required');
  await phone.tap('Back');
  await phone.button('Sign-off, Draft').waitFor();
  assert.deepEqual(await office.list('submissions'), []);
});

test('acceptance check 6: offline, a form with two photos counts as 1 form and 2 media, then all are sent', async t => {
  const { phone, office, officeSees } = await withFormOpen(t);
  await phone.goOffline();
  await pickFiles(
    phone,
    [aPhoto(), aPhoto()],
    phone.role('group', 'Photos of the work'),
  );
  await phone.see('2 of 10 photos');
  await submitSignOff(phone);
  await phone.tap('Back');
  await phone.see(/1 form.+2 media/);

  await phone.goOnline();
  await phone.seeNo(/1 form|\d media/);
  assert.equal((await officeSees('submissions')).state, 'synced');
  const media = await office.list('media');
  assert.deepEqual(
    media.map(item => item.uploadState),
    ['done', 'done'],
  );
});

test('every type of answer survives a reload mid-word, reaches the office and reads back', async t => {
  const { phone, ticket, officeSees } = await withFormOpen(
    t,
    survey([
      field('number', 'Pressure', { max: 10 }),
      field('boolean', 'Leaking'),
      field('single', 'Fuel', { options: ['Gas', 'Oil'] }),
      field('multi', 'Parts', { options: ['Fan', 'Pump', 'Valve'] }),
      field('date', 'Next service'),
      field('photo', 'Plate'),
      field('video', 'Noise', { required: false }),
      field('signature', 'Signed'),
      field('text', 'Findings'),
    ]),
  );
  await phone.field('Pressure').fill('12,5');
  await choose(phone, 'Leaking', 'No');
  await choose(phone, 'Fuel', 'Oil');
  await phone.role('checkbox', 'Fan').tap();
  await phone.role('checkbox', 'Valve').tap();
  await phone.field('Next service').fill('2031-03-30');
  await takePhoto(phone);
  await phone.button('Record video').waitFor();
  await sign(phone, 'Signed');
  await phone.field('Findings').pressSequentially('Seal is wor');
  await eventually(async () => {
    const saved = await phone.context.storageState({ indexedDB: true });
    assert.ok(JSON.stringify(saved).includes('Seal is wor'));
  });
  await phone.reload();

  await openTicket(phone, ticket);
  await openForm(phone, 'Survey', 'Draft');
  await phone.tap('Submit');
  await phone.see('Enter 10 or less');
  await phone.field('Pressure').fill('0');
  await phone.tap('Submit');
  const { Plate, Signed, ...typed } = (await officeSees('submissions')).values;
  assert.deepEqual(typed, {
    Pressure: 0,
    Leaking: false,
    Fuel: 'Oil',
    Parts: ['Fan', 'Valve'],
    'Next service': '2031-03-30',
    Findings: 'Seal is wor',
  });
  assert.deepEqual([Plate.length, Signed.strokes.length], [1, 1]);

  await openForm(phone, 'Survey', 'Submitted');
  for (const words of [
    'Sam Okafor',
    '0 m from the site',
    'Survey, version 1',
    '30 Mar 2031',
    'Fan, Valve',
  ]) {
    await phone.see(words);
  }
  assert.equal(await phone.button('Delete draft').count(), 0);
});

test('a form of 1,000 fields scrolls to its first error and counts the rest', async t => {
  const fields = Array.from({ length: 1000 }, (_, index) =>
    field(index % 3 ? 'text' : 'boolean', `Item ${index}`, {
      required: [700, 901, 999].includes(index),
    }),
  );
  const { phone } = await withFormOpen(t, survey(fields));
  const isInView = label =>
    eventually(async () => {
      const { y } = await phone.field(label).boundingBox();
      assert.ok(y > 100 && y < 400, `${label} is at ${y}`);
    });

  await phone.tap('Submit');
  await phone.see('3 answers need attention');
  await isInView('Item 700');
  await phone.field('Item 700').fill('Sound');
  await phone.text('2 answers need attention').tap();
  await isInView('Item 901');
});

test('a render error loses no draft, which can then be deleted', async t => {
  const { phone } = await withFormOpen(
    t,
    survey([
      field('text', 'Findings'),
      field('boolean', 'Return visit'),
      field('date', 'When', { showIf: { key: 'Return visit', is: true } }),
    ]),
  );
  await phone.field('Findings').fill('Pump has seized');
  await phone.page.evaluate(() => {
    document.createElement = tag => {
      if (tag === 'input') throw new Error('A planted fault');
      return Document.prototype.createElement.call(document, tag);
    };
  });
  await choose(phone, 'Return visit', 'Yes');
  await phone.tap('Go back');
  await phone.page.evaluate(() => delete document.createElement);
  assert.match(phone.pageErrors.splice(0).join(), /A planted fault/);

  await openForm(phone, 'Survey', 'Draft');
  assert.equal(await phone.field('Findings').inputValue(), 'Pump has seized');
  assert.ok(await choice(phone, 'Return visit', 'Yes').isChecked());
  await phone.tap('Delete draft');
  await phone.tap('Delete');
  await phone.button('Survey, Not started, Required').waitFor();
});

test('a ticket cancelled mid-form locks the draft, which stays readable', async t => {
  const { phone, office, ticket } = await withFormOpen(t);
  await phone.field('Work carried out').fill('Drained the system');
  await office.patch('tickets', ticket.id, { status: 'cancelled' });

  await phone.see('This form is locked');
  await phone.see('Drained the system');
  assert.equal(await phone.page.getByRole('textbox').count(), 0);
  assert.equal(await phone.button('Submit').count(), 0);
});
