import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  checkSubmission,
  finaliseSubmission,
} from '../src/forms/checkSubmission.js';
import { describeStopCause, outcomeOf, stopCauses } from '../src/forms/risk.js';
import { codesOf } from './support.js';

const template = {
  kind: 'risk_assessment',
  fields: [
    {
      key: 'safe',
      label: 'Safe?',
      type: 'boolean',
      required: true,
      stopIf: false,
    },
    {
      key: 'found',
      label: 'Hazards',
      type: 'multi',
      options: ['Dust', 'Height'],
      hazards: { Dust: ['Mask'] },
    },
    {
      key: 'edge',
      label: 'Open edge?',
      type: 'boolean',
      stopIf: true,
      showIf: { key: 'found', is: 'Height' },
    },
  ],
};

const withHazard = (
  [likelihood, severity],
  [residualLikelihood, residualSeverity],
  more,
) => {
  const hazard = {
    key: 'found',
    name: 'Dust',
    likelihood,
    severity,
    residualLikelihood,
    residualSeverity,
    ...more,
  };
  return { values: { safe: true, found: [hazard.name] }, hazards: [hazard] };
};
const check = submission => codesOf(checkSubmission(template, submission));
const reasons = submission =>
  stopCauses(template, submission).map(describeStopCause);

test('an answer, a residual score or a reason each stop the job, and say so', () => {
  assert.deepEqual(reasons({ values: { safe: false } }), ['Safe? No']);
  assert.deepEqual(reasons(withHazard([5, 5], [3, 5])), [
    'Dust: risk score 15 after controls',
  ]);
  assert.deepEqual(reasons({ values: {}, stopReason: ' Smell of gas ' }), [
    'Smell of gas',
  ]);
  assert.deepEqual(
    reasons({ ...withHazard([5, 5], [1, 5]), stopReason: ' ' }),
    [],
  );
});

test('a hidden answer or an unticked hazard does not count', () => {
  const { hazards } = withHazard([5, 5], [5, 5]);
  assert.equal(
    outcomeOf(template, { values: { safe: true, edge: true }, hazards }),
    'go',
  );
});

test('only a stop can be submitted unfinished', () => {
  assert.deepEqual(check({ values: {} }), ['required']);
  assert.deepEqual(
    check({ values: { found: ['Dust'] }, stopReason: 'Dog loose' }),
    [],
  );
});

test('a hazard is scored twice, never upwards, with a control while it is high', () => {
  assert.deepEqual(check({ values: { safe: true, found: ['Height'] } }), [
    'hazard_unscored',
  ]);
  assert.deepEqual(check(withHazard([2, 2], [2, 3])), [
    'residual_above_initial',
  ]);
  assert.deepEqual(check(withHazard([4, 4], [3, 4], { controls: [' '] })), [
    'hazard_needs_control',
  ]);
  assert.deepEqual(
    check(withHazard([4, 4], [3, 4], { controls: ['Mask'] })),
    [],
  );
});

test('a hazard that the engineer names counts like a listed one', () => {
  assert.deepEqual(check(withHazard([2, 2], [1, 2], { name: 'Wasps' })), []);
  const { hazards } = withHazard([5, 5], [5, 5], { name: 'Wasps' });
  assert.equal(
    outcomeOf(template, { values: { safe: true }, hazards }),
    'stop',
  );
});

test("a company's own bands move the stop line", () => {
  const riskBands = [
    { band: 'low', min: 1, max: 7 },
    { band: 'stop', min: 8, max: 25 },
  ];
  assert.equal(outcomeOf(template, withHazard([3, 3], [2, 4])), 'go');
  assert.equal(
    outcomeOf({ ...template, riskBands }, withHazard([3, 3], [2, 4])),
    'stop',
  );
});

test('a claimed outcome is replaced', () => {
  assert.equal(
    finaliseSubmission(template, { values: { safe: false }, outcome: 'go' })
      .outcome,
    'stop',
  );
});
