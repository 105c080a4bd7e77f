import { found, problem } from '../problems.js';
import { isBlank } from '../text.js';
import { answerOf, hasAnswer, shownFields } from './answers.js';

export const RISK_LEVELS = [1, 2, 3, 4, 5];
export const RISK_BAND_NAMES = ['low', 'medium', 'high', 'stop'];

const DEFAULT_RISK_BANDS = [
  { band: 'low', min: 1, max: 4 },
  { band: 'medium', min: 5, max: 9 },
  { band: 'high', min: 10, max: 14 },
  { band: 'stop', min: 15, max: 25 },
];

const scoreOf = (likelihood, severity) =>
  RISK_LEVELS.includes(likelihood) && RISK_LEVELS.includes(severity)
    ? likelihood * severity
    : undefined;

export const initialScore = hazard =>
  scoreOf(hazard.likelihood, hazard.severity);

export const residualScore = hazard =>
  scoreOf(hazard.residualLikelihood, hazard.residualSeverity);

export const bandOf = (score, template) =>
  (template.riskBands ?? DEFAULT_RISK_BANDS).find(
    ({ min, max }) => score >= min && score <= max,
  )?.band;

// One entry for each hazard on a field, scored or not: those ticked, then any that the engineer named.
export const hazardsOf = (field, { values, hazards }) => {
  if (!field.hazards) return [];
  const ticked = answerOf(values, field.key);
  const entries = new Map(
    (hazards ?? [])
      .filter(({ key }) => key === field.key)
      .map(hazard => [hazard.name, hazard]),
  );
  const names = new Set([
    ...(Array.isArray(ticked) ? ticked : []),
    ...[...entries.keys()].filter(name => !field.options.includes(name)),
  ]);
  return [...names].map(
    name => entries.get(name) ?? { key: field.key, name, controls: [] },
  );
};

// The problem's field is the form field's key, and `params.name` the hazard.
export const checkHazard = (hazard, template) => {
  const [initial, residual] = [initialScore(hazard), residualScore(hazard)];
  const about = code => problem(code, hazard.key, { name: hazard.name });
  if (!initial || !residual) return [about('hazard_unscored')];
  return found(
    residual > initial && about('residual_above_initial'),
    bandOf(residual, template) === 'high' &&
      (hazard.controls ?? []).every(isBlank) &&
      about('hazard_needs_control'),
  );
};

/**
 * Everything that makes an assessment a stop; none means go.
 * Each is {cause: 'answer', field, answer}, {cause: 'hazard', field, hazard, score} or {cause: 'reason', reason}.
 */
export const stopCauses = (template, submission) => {
  if (template.kind !== 'risk_assessment') return [];
  const { values, stopReason } = submission;
  const causesIn = field =>
    found(
      (field.stopIf ?? null) !== null &&
        hasAnswer(answerOf(values, field.key), field.stopIf) && {
          cause: 'answer',
          field,
          answer: field.stopIf,
        },
      ...hazardsOf(field, submission)
        .map(hazard => ({
          cause: 'hazard',
          field,
          hazard,
          score: residualScore(hazard),
        }))
        .filter(({ score }) => bandOf(score, template) === 'stop'),
    );
  return found(
    !isBlank(stopReason) && { cause: 'reason', reason: stopReason.trim() },
    ...shownFields(template, values).flatMap(causesIn),
  );
};

// 'go' or 'stop' for a risk assessment; other forms have no outcome.
export const outcomeOf = (template, submission) => {
  if (template.kind !== 'risk_assessment') return undefined;
  return stopCauses(template, submission).length > 0 ? 'stop' : 'go';
};

const YES_NO = new Map([
  [true, 'Yes'],
  [false, 'No'],
]);

// A cause in one line, for records that are text alone: site history, the report and the office's list.
export const describeStopCause = ({
  cause,
  reason,
  field,
  answer,
  hazard,
  score,
}) => {
  if (cause === 'reason') return reason;
  if (cause === 'hazard')
    return `${hazard.name}: risk score ${score} after controls`;
  return `${field.label} ${YES_NO.get(answer) ?? answer}`;
};
