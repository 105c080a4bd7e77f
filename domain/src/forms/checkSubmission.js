import { found, problem } from '../problems.js';
import { isBlank } from '../text.js';
import {
  answerOf,
  isAnswered,
  isMediaField,
  maxItemsOf,
  misfitOf,
  shownFields,
} from './answers.js';
import { checkHazard, hazardsOf, outcomeOf } from './risk.js';
import { ODOMETER_FIELD } from './vehicleCheck.js';

const checkAnswer = (template, field, value) => {
  const { key, min, max } = field;
  const misfit = misfitOf(field, value);
  if (misfit) return [problem(misfit, key)];
  const isNumber = field.type === 'number';
  const isOdometer =
    template.kind === 'vehicle_check' && key === ODOMETER_FIELD.key;
  return found(
    isNumber &&
      value < (min ?? -Infinity) &&
      problem('below_minimum', key, { min }),
    isNumber &&
      value > (max ?? Infinity) &&
      problem('above_maximum', key, { max }),
    isOdometer && !Number.isInteger(value) && problem('not_whole_number', key),
    Array.isArray(value) &&
      value.length > maxItemsOf(field) &&
      problem('too_many_items', key, { max: maxItemsOf(field) }),
  );
};

export const checkField = (template, field, submission) => {
  const value = answerOf(submission.values, field.key);
  const hazards = hazardsOf(field, submission);
  const answerProblems = isAnswered(value)
    ? checkAnswer(template, field, value)
    : found(
        field.required &&
          hazards.length === 0 &&
          problem('required', field.key),
      );
  return [
    ...answerProblems,
    ...hazards.flatMap(hazard => checkHazard(hazard, template)),
  ];
};

// Problems in the order of the form. Nothing may stand between an engineer and a stop.
export const checkSubmission = (template, submission) =>
  outcomeOf(template, submission) === 'stop'
    ? []
    : shownFields(template, submission.values).flatMap(field =>
        checkField(template, field, submission),
      );

// A submission as it is sent and stored: shown, well-formed answers only, with what follows from them.
export const finaliseSubmission = (template, submission) => {
  const fields = shownFields(template, submission.values);
  const answers = fields
    .map(field => [field, answerOf(submission.values, field.key)])
    .filter(([field, value]) => isAnswered(value) && !misfitOf(field, value));
  const outcome = outcomeOf(template, submission);
  return {
    ...submission,
    kind: template.kind,
    values: Object.fromEntries(
      answers.map(([field, value]) => [field.key, value]),
    ),
    mediaIds: [
      ...new Set(
        answers.flatMap(([field, value]) => (isMediaField(field) ? value : [])),
      ),
    ],
    hazards: outcome && fields.flatMap(field => hazardsOf(field, submission)),
    stopReason:
      outcome && !isBlank(submission.stopReason)
        ? submission.stopReason.trim()
        : undefined,
    outcome,
  };
};
