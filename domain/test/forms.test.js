import assert from 'node:assert/strict';
import { test } from 'node:test';
import { submissionFlags } from '../src/flags.js';
import { shownFields } from '../src/forms/answers.js';
import {
  checkSubmission,
  finaliseSubmission,
} from '../src/forms/checkSubmission.js';
import { checkTemplate } from '../src/forms/checkTemplate.js';
import { withSignOffFields } from '../src/forms/signOff.js';
import { STARTER_TEMPLATES } from '../src/forms/starterTemplates.js';
import { checkOdometer } from '../src/forms/vehicleCheck.js';
import { codesOf } from './support.js';

const form = (fields, kind = 'general') => ({
  kind,
  fields: fields.map(field => ({ label: field.key, required: true, ...field })),
});
const checkOne = (field, value) =>
  codesOf(
    checkSubmission(form([{ key: 'a', ...field }]), { values: { a: value } }),
  );
const signature = (...strokes) => ({ width: 300, height: 150, strokes });

test('No and 0 are answers; blanks and empty lists are not', () => {
  assert.deepEqual(checkOne({ type: 'boolean' }, false), []);
  assert.deepEqual(checkOne({ type: 'number' }, 0), []);
  assert.deepEqual(checkOne({ type: 'text' }, ' \n'), ['required']);
  assert.deepEqual(checkOne({ type: 'photo' }, []), ['required']);
  assert.deepEqual(checkOne({ type: 'signature' }, signature()), ['required']);
});

test('each type refuses a value of another shape', () => {
  assert.deepEqual(checkOne({ type: 'number' }, '12'), ['not_number']);
  assert.deepEqual(checkOne({ type: 'number', min: 1, max: 5 }, 6), [
    'above_maximum',
  ]);
  assert.deepEqual(checkOne({ type: 'date' }, '06/01/2027'), ['not_date']);
  assert.deepEqual(checkOne({ type: 'multi', options: ['x'] }, ['x', 'y']), [
    'not_an_option',
  ]);
  assert.deepEqual(
    checkOne({ type: 'photo', maxItems: 99 }, [...'abcdefghijk']),
    ['too_many_items'],
  );
  assert.deepEqual(checkOne({ type: 'signature' }, 'signed'), [
    'not_signature',
  ]);
});

test('a dot is not a signature', () => {
  assert.deepEqual(
    checkOne(
      { type: 'signature' },
      signature(
        [
          [5, 5],
          [7, 6],
        ],
        [[90, 90]],
      ),
    ),
    ['not_signature'],
  );
  assert.deepEqual(
    checkOne(
      { type: 'signature' },
      signature([
        [5, 5],
        [60, 40],
      ]),
    ),
    [],
  );
});

test("a key such as constructor is the template's own", () => {
  const template = form([{ key: 'constructor', type: 'text' }]);
  assert.deepEqual(codesOf(checkSubmission(template, { values: {} })), [
    'required',
  ]);
});

test('a hidden field is neither required nor sent, nor does it show others', () => {
  const template = form([
    { key: 'leak', type: 'boolean' },
    { key: 'bad', type: 'boolean', showIf: { key: 'leak', is: true } },
    { key: 'photos', type: 'photo', showIf: { key: 'bad', is: true } },
  ]);
  const values = { leak: false, bad: true, photos: ['p'] };
  assert.deepEqual(checkSubmission(template, { values }), []);
  const sent = finaliseSubmission(template, { values });
  assert.deepEqual([sent.values, sent.mediaIds], [{ leak: false }, []]);
  assert.deepEqual(
    finaliseSubmission(template, { values: { ...values, leak: true } })
      .mediaIds,
    ['p'],
  );
});

test('a vehicle check always asks the odometer, and a fail needs a note and a photo', () => {
  const template = form(
    [{ key: 'tyres', type: 'single', options: ['Pass', 'Fail', 'Advisory'] }],
    'vehicle_check',
  );
  const missing = values =>
    checkSubmission(template, { values }).map(({ field }) => field);
  assert.deepEqual(missing({ tyres: 'Fail' }), [
    'odometer',
    'tyres.note',
    'tyres.photos',
  ]);
  assert.deepEqual(missing({ odometer: 1, tyres: 'Advisory' }), []);
  assert.equal(shownFields(template, { tyres: 'Pass' }).length, 2);
  assert.deepEqual(submissionFlags({ values: { tyres: 'Fail' } }, template), [
    'failed_check',
  ]);
  assert.match(
    checkOdometer({ odometer: 41900 }, { lastOdometer: 42000 })[0].message,
    /42,000/,
  );
  assert.deepEqual(
    checkOdometer({ odometer: 42000 }, { lastOdometer: 42000 }),
    [],
  );
});

test('a sign-off gains a name and a required signature, once', () => {
  const template = withSignOffFields(
    form([{ key: 'signature', type: 'text' }], 'sign_off'),
  );
  assert.deepEqual(
    template.fields.map(({ type }) => type),
    ['text', 'text', 'signature'],
  );
  assert.deepEqual(checkTemplate(template), []);
  assert.deepEqual(withSignOffFields(template), template);
});

test('the starter templates are sound', () => {
  assert.deepEqual(STARTER_TEMPLATES.flatMap(checkTemplate), []);
});

test('a faulty template is refused with the field named', () => {
  const yesNo = (key, more) => ({ key, type: 'boolean', ...more });
  const faults = {
    duplicate_key: [yesNo('a'), yesNo('a')],
    no_options: [{ key: 'a', type: 'single' }],
    show_if_unknown: [yesNo('a', { showIf: { key: 'z', is: true } })],
    show_if_loop: [
      yesNo('a', { showIf: { key: 'b', is: true } }),
      yesNo('b', { showIf: { key: 'a', is: true } }),
    ],
    show_if_impossible: [
      yesNo('b'),
      yesNo('a', { showIf: { key: 'b', is: 'yes' } }),
    ],
    stop_if_impossible: [yesNo('a', { stopIf: 'No' })],
    hazard_not_option: [
      { key: 'a', type: 'multi', options: ['Dust'], hazards: { dust: [] } },
    ],
  };
  for (const [code, fields] of Object.entries(faults)) {
    const [first] = checkTemplate(form(fields, 'risk_assessment'));
    assert.equal(first.code, code);
    assert.match(first.message, /Field "a"/);
  }
  const riskBands = [
    { band: 'low', min: 1, max: 9 },
    { band: 'stop', min: 12, max: 25 },
  ];
  assert.deepEqual(codesOf(checkTemplate({ ...form([]), riskBands })), [
    'risk_bands_invalid',
  ]);
});
