import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STARTER_TEMPLATES } from '../src/forms/starterTemplates.js';
import { siteKey } from '../src/sites.js';
import { checkTicketNote, holdOf } from '../src/ticketNotes.js';
import { checkStep, STEPS, TICKET_STATUSES } from '../src/ticketStatus.js';
import { codesOf } from './support.js';

const ticketIn = (status, more) => ({
  id: 't',
  status,
  visit: 2,
  assignedEngineerId: 'e',
  requiredTemplateIds: ['risk-assessment', 'sign-off'],
  ...more,
});
const mine = { ticketId: 't', engineerId: 'e', visit: 2 };
const go = { ...mine, templateId: 'risk-assessment', outcome: 'go' };
const stop = { ...go, outcome: 'stop' };
const signOff = { ...mine, templateId: 'sign-off' };
const templateOf = id => STARTER_TEMPLATES.find(template => template.id === id);
const step = (ticket, to, ...submissions) =>
  codesOf(checkStep(ticket, to, { templateOf, submissions }));

test('a ticket moves only to its next step', () => {
  const allowed = TICKET_STATUSES.flatMap(from =>
    TICKET_STATUSES.filter(
      to => step(ticketIn(from), to, go, signOff).length === 0,
    ).map(to => [from, to]),
  );
  assert.deepEqual(
    allowed,
    STEPS.slice(1).map((to, index) => [STEPS[index], to]),
  );
});

test("Start work needs this engineer's assessment from this visit", () => {
  const onSite = ticketIn('on_site');
  assert.deepEqual(
    step(
      onSite,
      'in_progress',
      { ...go, visit: 1 },
      { ...go, engineerId: 'other' },
    ),
    ['risk_assessment_required'],
  );
  assert.deepEqual(step(onSite, 'in_progress', go), []);
  assert.deepEqual(
    step(
      ticketIn('on_site', { requiredTemplateIds: ['sign-off'] }),
      'in_progress',
    ),
    [],
  );
});

test('a stop, required or not, blocks until a later go on the same template', () => {
  const unrequired = ticketIn('on_site', { requiredTemplateIds: ['sign-off'] });
  assert.deepEqual(step(unrequired, 'in_progress', stop), ['job_stopped']);
  assert.deepEqual(
    step(unrequired, 'in_progress', stop, { ...go, templateId: 'other' }),
    ['job_stopped'],
  );
  assert.deepEqual(
    step(ticketIn('in_progress'), 'completed', go, signOff, stop),
    ['job_stopped'],
  );
  assert.deepEqual(
    step(ticketIn('in_progress'), 'completed', go, signOff, stop, go),
    [],
  );
});

test('Complete needs every required form, one of them a sign-off', () => {
  assert.deepEqual(step(ticketIn('in_progress'), 'completed', go), [
    'sign_off_required',
  ]);
  assert.deepEqual(
    step(ticketIn('in_progress', { requiredTemplateIds: [] }), 'completed'),
    ['sign_off_required'],
  );
  const withCheck = ticketIn('in_progress', {
    requiredTemplateIds: ['vehicle-check', 'sign-off'],
  });
  assert.deepEqual(step(withCheck, 'completed', signOff), ['form_required']);
});

test('a hold ends with resumed, the next step or a new visit', () => {
  const paused = { ...mine, kind: 'paused', ticketStatus: 'on_site' };
  assert.equal(
    holdOf(ticketIn('on_site'), [paused, { ...mine, kind: 'note' }]),
    paused,
  );
  assert.equal(
    holdOf(ticketIn('on_site'), [paused, { ...paused, kind: 'resumed' }]),
    undefined,
  );
  assert.equal(holdOf(ticketIn('in_progress'), [paused]), undefined);
  assert.equal(holdOf(ticketIn('on_site', { visit: 3 }), [paused]), undefined);
});

test('a decline or a job that cannot be finished needs a reason', () => {
  for (const kind of ['declined', 'no_access', 'parts_needed']) {
    assert.deepEqual(codesOf(checkTicketNote({ kind, body: ' ' })), [
      'reason_required',
    ]);
  }
  assert.deepEqual(codesOf(checkTicketNote({ kind: 'note' })), ['note_empty']);
  assert.deepEqual(checkTicketNote({ kind: 'note', mediaIds: ['photo'] }), []);
});

test('a site is the same however it was typed', () => {
  const key = siteKey({
    customerName: 'Café Tŷ Gwyn',
    siteAddress: '12 High St., SW1A 1AA',
  });
  assert.equal(
    siteKey({
      customerName: 'cafe ty gwyn',
      siteAddress: '12 HIGH ST\nsw1a1aa',
    }),
    key,
  );
  assert.notEqual(
    siteKey({
      customerName: 'Café Tŷ Gwyn',
      siteAddress: '14 High St, SW1A 1AA',
    }),
    key,
  );
});
