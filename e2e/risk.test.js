import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  answer,
  answerRoutinely,
  openForm,
  passAssessment,
  questionOf,
  scoreHazard,
  signAndSubmitAssessment,
} from './support/forms.js';
import { setUp } from './support/index.js';
import { openTicket } from './support/tickets.js';

async function withJobOpen(t, fields) {
  const scene = await setUp(t);
  const ticket = await scene.addTicket({
    requiredTemplateIds: ['risk-assessment'],
    ...fields,
  });
  const phone = await scene.openPhone();
  await openTicket(phone, ticket);
  return { ...scene, ticket, phone };
}

const summaryOf = hazard => [
  hazard.name,
  hazard.likelihood * hazard.severity,
  hazard.controls,
  hazard.residualLikelihood * hazard.residualSeverity,
];

test('a routine job takes at most 15 taps and a signature from Start travel to Start work', async t => {
  const { phone, officeSees } = await withJobOpen(t);
  await phone.page.evaluate(() => {
    window.effort = { click: 0, input: 0 };
    for (const type of Object.keys(window.effort)) {
      window.addEventListener(type, () => window.effort[type]++, true);
    }
  });
  await phone.tap('Start travel');
  await phone.tap('Arrive on site');
  await phone.tap('Start work');
  await phone.see('0 of 9 done');
  await passAssessment(phone);
  await phone.tap('Start work');

  await officeSees('tickets', ticket => ticket.status === 'in_progress');
  const { click, input } = await phone.page.evaluate(() => window.effort);
  assert.ok(click > 0 && click <= 15, `It took ${click} taps`);
  assert.equal(input, 0);
});

test('three hazards are scored and controlled, then offered on the next visit', async t => {
  const { phone, ticket, office, addTicket, officeSees } = await withJobOpen(
    t,
    { status: 'on_site' },
  );
  await openForm(phone, 'Risk assessment');
  await answerRoutinely(phone, { hazardsPresent: 'Yes' });

  await phone.tap('Work at height');
  await scoreHazard(phone, {
    before: 'Possible, Fatal',
    after: 'Unlikely, Fatal',
  });
  await phone.see('Add a control for "Work at height"');
  await phone.role('checkbox', 'Tie or foot the ladder').tap();
  await phone.role('tab', '3. Risk left').tap();
  assert.ok(await phone.role('radio', 'Likely, Fatal: 20 Stop').isDisabled());
  await phone.tap('Done');
  await answer(phone, {
    heightAvoidable: 'No',
    accessChecked: 'Yes',
    openEdge: 'No',
  });

  await phone.tap('Dust');
  await scoreHazard(phone, {
    before: 'Likely, Serious',
    controls: ['Damp down'],
    after: 'Unlikely, Minor',
  });
  await phone.tap('Something else');
  await phone.field('Name the hazard').fill('Wasps');
  await phone.tap('Next');
  await scoreHazard(phone, {
    before: 'Possible, Minor',
    ownControl: 'Shut the hatch',
    after: 'Rare, Minor',
  });
  await phone.role('checkbox', 'Me').tap();
  await signAndSubmitAssessment(phone);

  const first = await officeSees('submissions', form => form.outcome === 'go');
  assert.deepEqual(first.hazards.map(summaryOf), [
    ['Work at height', 15, ['Tie or foot the ladder'], 10],
    ['Dust', 12, ['Damp down'], 4],
    ['Wasps', 6, ['Shut the hatch'], 2],
  ]);

  await phone.tap('Back');
  await office.patch('tickets', ticket.id, { status: 'cancelled' });
  const next = await addTicket({
    siteAddress: ticket.siteAddress,
    requiredTemplateIds: ['risk-assessment'],
  });
  await openTicket(phone, next);
  await openForm(phone, 'Risk assessment');
  await phone.see('0 of 9 done');
  await phone.tap('Gone now: Work at height');
  await phone.tap('Still applies: Wasps');
  await answerRoutinely(phone, { hazardsPresent: 'Yes' });
  await phone.role('checkbox', 'Me').tap();
  await signAndSubmitAssessment(phone);

  const second = await officeSees(
    'submissions',
    form => form.ticketId === next.id,
  );
  assert.deepEqual(second.hazards.map(summaryOf), [
    ['Wasps', 6, ['Shut the hatch'], 2],
  ]);
});

test('a stop made offline names its cause and blocks Start work until a reassessment', async t => {
  const { phone, office, officeSees } = await withJobOpen(t, {
    status: 'on_site',
  });
  await phone.goOffline();
  await openForm(phone, 'Risk assessment');
  await answer(phone, { safeAccess: 'No' });
  await phone.see('This answer stops the job');
  await phone.button('Review').dblclick();
  await phone.see('Stop: not safe to work');
  await phone.tap('Submit');
  await phone.see('The office has not been told yet');
  await phone.see(`You answered No to “${questionOf('safeAccess')}”`);

  await phone.goOnline();
  await phone.see('The office has been told');
  await officeSees('submissions', form => form.flags.includes('stop'));
  assert.equal(await phone.button('Start work').count(), 0);
  await phone.button('Reassess').last().tap();
  await passAssessment(phone);
  await phone.tap('Start work');

  await officeSees('tickets', ticket => ticket.status === 'in_progress');
  const attempts = await office.list('submissions');
  assert.deepEqual(
    attempts.map(form => form.outcome),
    ['stop', 'go'],
  );
});

test('Stop the job needs only a reason, and puts Reassess in place of Complete', async t => {
  const { phone, officeSees } = await withJobOpen(t, {
    status: 'in_progress',
    requiredTemplateIds: [],
  });
  await phone.tap('Stop the job');
  await phone.field('Another reason').waitFor();
  await phone.tap('Stop the job');
  await phone.see('Give a reason');
  await phone.role('radio', 'Gas or fumes').tap();
  await phone.tap('Stop the job');

  await officeSees('submissions', form => form.stopReason === 'Gas or fumes');
  await phone.button('Reassess').last().waitFor();
  assert.equal(await phone.button('Complete').count(), 0);
});
