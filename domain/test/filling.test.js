import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lockOf, numberFromText, sectionsOf } from '../src/forms/filling.js';
import {
  hazardNamed,
  offeredHazards,
  withHazard,
  withoutHazard,
} from '../src/forms/hazards.js';
import { STARTER_ASSESSMENT } from '../src/forms/starterAssessment.js';

const BLANK = { values: {}, hazards: [] };
const FIELD = STARTER_ASSESSMENT.fields.find(field => field.hazards);
const hazard = (name, more) => ({
  key: 'hazards',
  name,
  controls: [],
  ...more,
});
const add = (form, one) => withHazard(STARTER_ASSESSMENT, form, one);

test('a typed number may have thousands separators or a decimal comma', () => {
  const typed = ['42,000', '42 000', '12,5', '-3.', '.5', '0', '1,250.75'];
  assert.deepEqual(
    typed.map(numberFromText),
    [42000, 42000, 12.5, -3, 0.5, 0, 1250.75],
  );
});

test('text that is no number is kept as it was typed', () => {
  const typed = ['', '-', '12 bar', '1e3', '1.2.3', '0x10'];
  assert.deepEqual(typed.map(numberFromText), typed);
});

test('forms lock when their ticket is cancelled, removed or on a new visit', () => {
  const ticket = { status: 'on_site', visit: 2 };
  assert.equal(lockOf(ticket, { visit: 2 }), undefined);
  assert.equal(lockOf(ticket, { visit: 1 }), 'earlier_visit');
  assert.equal(lockOf({ ...ticket, status: 'cancelled' }), 'cancelled');
  assert.equal(lockOf({ ...ticket, removed: true }), 'removed');
  assert.equal(lockOf(undefined, { visit: 1 }), 'removed');
});

test('sections never change the order of the questions', () => {
  const fields = [undefined, 'A', 'A', 'B', 'A'].map(section => ({ section }));
  assert.deepEqual(
    sectionsOf(fields).map(({ title, fields: own }) => [title, own.length]),
    [
      [undefined, 1],
      ['A', 2],
      ['B', 1],
      ['A', 1],
    ],
  );
});

test('a hazard brings only the answers that show its field, and is held once', () => {
  const scored = hazard('Dust', { likelihood: 2, severity: 3 });
  const form = add(add(BLANK, hazard('Dust')), scored);
  assert.deepEqual(form, {
    values: { hazardsPresent: true, hazards: ['Dust'] },
    hazards: [scored],
  });
  assert.deepEqual(withoutHazard(form, scored), {
    values: { hazardsPresent: true, hazards: [] },
    hazards: [],
  });
});

test('a typed name finds a listed hazard, or one named already', () => {
  const wasps = hazard('Wasps', { likelihood: 2 });
  const named = typed => hazardNamed(FIELD, add(BLANK, wasps), typed);
  assert.deepEqual(named(' work at HEIGHT'), hazard('Work at height'));
  assert.deepEqual(named('wasps'), wasps);
  assert.deepEqual(named(' Ice '), hazard('Ice'));
});

test('each earlier hazard is offered once, at its latest, until it is confirmed', () => {
  const earlier = [
    { hazards: [hazard('Dust', { likelihood: 2 })] },
    {},
    { hazards: [hazard('Dust'), hazard('Wasps', { key: 'oldTemplate' })] },
  ];
  const offered = form =>
    offeredHazards(STARTER_ASSESSMENT, form, earlier).map(
      offer => offer.hazard,
    );
  assert.deepEqual(offered(BLANK), [
    hazard('Dust', { likelihood: 2 }),
    hazard('Wasps'),
  ]);
  assert.deepEqual(offered(add(BLANK, hazard('Dust'))), [hazard('Wasps')]);
  assert.deepEqual(offeredHazards({ fields: [] }, BLANK, earlier), []);
});
