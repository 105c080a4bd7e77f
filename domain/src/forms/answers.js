// What counts as an answer, and which fields a set of answers shows.
import { isCalendarDate } from '../dates.js';
import { LIMITS } from '../limits.js';
import { isBlank } from '../text.js';
import { withVehicleFields } from './vehicleCheck.js';

export const TEMPLATE_KINDS = [
  'risk_assessment',
  'sign_off',
  'vehicle_check',
  'general',
];

// Ink must span this share of the pad's width to be more than a dot.
const SIGNATURE_MIN_SPAN = 0.03;

const isNames = value =>
  Array.isArray(value) && value.every(name => !isBlank(name));

const isPoint = point =>
  Array.isArray(point) &&
  Number.isFinite(point[0]) &&
  Number.isFinite(point[1]);

const isSignature = ({ width, height, strokes }) =>
  width > 0 &&
  height > 0 &&
  Array.isArray(strokes) &&
  strokes.every(stroke => Array.isArray(stroke) && stroke.every(isPoint)) &&
  strokes.some(stroke =>
    stroke.some(
      ([x, y]) =>
        Math.hypot(x - stroke[0][0], y - stroke[0][1]) >=
        width * SIGNATURE_MIN_SPAN,
    ),
  );

const ANSWER_TYPES = {
  text: { fits: value => typeof value === 'string', misfit: 'not_text' },
  number: { fits: Number.isFinite, misfit: 'not_number' },
  boolean: {
    fits: value => typeof value === 'boolean',
    misfit: 'not_yes_or_no',
  },
  single: {
    fits: (value, field) => field.options.includes(value),
    misfit: 'not_an_option',
  },
  multi: {
    // An engineer may name a hazard that the template does not list.
    fits: (value, field) =>
      isNames(value) &&
      (Boolean(field.hazards) ||
        value.every(name => field.options.includes(name))),
    misfit: 'not_an_option',
  },
  date: { fits: isCalendarDate, misfit: 'not_date' },
  photo: { fits: isNames, misfit: 'not_media' },
  video: { fits: isNames, misfit: 'not_media' },
  signature: { fits: isSignature, misfit: 'not_signature' },
};

export const FIELD_TYPES = Object.keys(ANSWER_TYPES);

// The problem code for a value of the wrong shape, or undefined.
export const misfitOf = (field, value) =>
  ANSWER_TYPES[field.type].fits(value, field)
    ? undefined
    : ANSWER_TYPES[field.type].misfit;

// A template's keys are its own, so "constructor" must not find Object's.
export const answerOf = (values, key) =>
  Object.prototype.hasOwnProperty.call(values, key) ? values[key] : undefined;

// "No" and 0 are answers.
export const isAnswered = value => {
  if (typeof value === 'string') return !isBlank(value);
  return (
    value !== undefined &&
    value !== null &&
    (value.strokes ?? value).length !== 0
  );
};

export const hasAnswer = (value, answer) =>
  Array.isArray(value) ? value.includes(answer) : value === answer;

export const isMediaField = field =>
  field.type === 'photo' || field.type === 'video';

export const maxItemsOf = field =>
  Math.min(
    field.maxItems ?? Infinity,
    isMediaField(field) ? LIMITS.photosPerField : Infinity,
  );

// A field shows when the one that it depends on shows and has the answer.
export const shownFields = (template, values) => {
  const fieldsByKey = new Map(template.fields.map(field => [field.key, field]));
  const known = new Map();
  const isShown = ({ key, showIf }) => {
    if (!showIf) return true;
    if (!known.has(key)) {
      known.set(
        key,
        hasAnswer(answerOf(values, showIf.key), showIf.is) &&
          isShown(fieldsByKey.get(showIf.key)),
      );
    }
    return known.get(key);
  };
  const shown = template.fields.filter(isShown);
  return template.kind === 'vehicle_check'
    ? withVehicleFields(shown, values)
    : shown;
};
