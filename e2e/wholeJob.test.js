import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openForm, passAssessment, submitSignOff } from './support/forms.js';
import { setUp, SITE } from './support/index.js';
import { officePhoto, takePhoto } from './support/media.js';
import { openTicket } from './support/tickets.js';

async function withJobAssigned(t) {
  const scene = await setUp(t);
  const ticket = await scene.addTicket({
    requiredTemplateIds: ['risk-assessment', 'sign-off'],
  });
  const phone = await scene.openPhone();
  await phone.see(ticket.customerName);
  return { ...scene, ticket, phone };
}

async function travelAndStartWork({ phone, ticket }) {
  await openTicket(phone, ticket);
  await phone.tap('Start travel');
  await phone.tap('Arrive on site');
  await phone.tap('Start work');
  await phone.see('Complete risk assessment first');
  await passAssessment(phone);
  await phone.tap('Start work');
  await phone.button('Complete').waitFor();
}

async function signOffAndComplete({ phone }) {
  await openForm(phone, 'Sign-off');
  await takePhoto(phone);
  await submitSignOff(phone, 'Pat Lee');
  await phone.tap('Complete');
  await phone.see('Job completed');
}

async function assertOfficeHasJob({ office, officeSees }) {
  await officeSees('tickets', ticket => ticket.status === 'completed');
  const events = await office.list('statusEvents');
  assert.deepEqual(
    events
      .sort((a, b) => a.sequence - b.sequence)
      .map(({ to, lat, lng }) => ({ to, lat, lng })),
    ['travelling', 'on_site', 'in_progress', 'completed'].map(to => ({
      to,
      ...SITE,
    })),
  );

  const forms = await office.list('submissions');
  const [assessment, signOff] = forms.sort((a, b) => a.sequence - b.sequence);
  assert.deepEqual(
    forms.map(form => form.kind),
    ['risk_assessment', 'sign_off'],
  );
  assert.equal(assessment.outcome, 'go');
  assert.equal(signOff.values.customerName, 'Pat Lee');
  assert.equal(signOff.values.signature.strokes.length, 1);

  const photo = await officeSees(
    'media',
    item => item.id === signOff.values.photos[0],
  );
  assert.ok((await officePhoto(office, photo.id)).width > 0);
}

test('an engineer does a whole job, from sign-in to sign-off', async t => {
  const job = await withJobAssigned(t);
  await travelAndStartWork(job);
  await signOffAndComplete(job);
  await assertOfficeHasJob(job);
});

test('the same job is done offline, with a reload halfway', async t => {
  const job = await withJobAssigned(t);
  const { phone, office, ticket } = job;
  await phone.goOffline();
  await travelAndStartWork(job);
  await phone.reload();
  await openTicket(phone, ticket);
  await signOffAndComplete(job);
  assert.deepEqual(await office.list('statusEvents'), []);

  await phone.goOnline();
  await assertOfficeHasJob(job);
});
