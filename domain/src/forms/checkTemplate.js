import { LIMITS } from '../limits.js';
import { found, problem } from '../problems.js';
import { misfitOf } from './answers.js';
import { RISK_BAND_NAMES } from './risk.js';

const RESERVED_FIELD_TYPES = {
  vehicle_check: new Map([['odometer', 'number']]),
  sign_off: new Map([['customerName', 'text']]),
};

const isChoice = field => field.type === 'single' || field.type === 'multi';

const canTake = (field, answer) => {
  if (isChoice(field)) return Boolean(field.options?.includes(answer));
  return (
    ['text', 'number', 'boolean', 'date'].includes(field.type) &&
    !misfitOf(field, answer)
  );
};

const isInLoop = (field, fieldsByKey) => {
  let parent = field;
  for (let steps = 0; parent?.showIf && steps < fieldsByKey.size; steps++) {
    parent = fieldsByKey.get(parent.showIf.key);
    if (parent === field) return true;
  }
  return false;
};

const checkShowIf = (field, fieldsByKey, about) => {
  const other = field.showIf.key;
  const parent = fieldsByKey.get(other);
  if (!parent) return about('show_if_unknown', { other });
  if (isInLoop(field, fieldsByKey)) return about('show_if_loop');
  return (
    !canTake(parent, field.showIf.is) && about('show_if_impossible', { other })
  );
};

const checkFieldDefinition = (field, kind, fieldsByKey) => {
  const { key, type, hazards } = field;
  const about = (code, params) => problem(code, key, { key, ...params });
  const options = field.options ?? [];
  const hasStopIf = (field.stopIf ?? null) !== null;
  const strayHazard = Object.keys(hazards ?? {}).find(
    name => !options.includes(name),
  );
  const reservedType = RESERVED_FIELD_TYPES[kind]?.get(key) ?? type;
  return found(
    fieldsByKey.get(key) !== field && about('duplicate_key'),
    isChoice(field) && options.length === 0 && about('no_options'),
    new Set(options).size < options.length && about('duplicate_option'),
    field.showIf && checkShowIf(field, fieldsByKey, about),
    hasStopIf && !canTake(field, field.stopIf) && about('stop_if_impossible'),
    (hasStopIf || hazards) &&
      kind !== 'risk_assessment' &&
      about('stop_outside_assessment'),
    hazards && type !== 'multi' && about('hazards_not_multi'),
    strayHazard !== undefined &&
      about('hazard_not_option', { name: strayHazard }),
    (field.min ?? -Infinity) > (field.max ?? Infinity) &&
      about('min_above_max'),
    reservedType !== type && about('reserved_key', { type: reservedType }),
  );
};

const coversEveryScore = bands =>
  bands[bands.length - 1]?.max === 25 &&
  bands.every(({ band, min, max }, index) => {
    const lower = bands[index - 1];
    return (
      min === (lower?.max ?? 0) + 1 &&
      max >= min &&
      RISK_BAND_NAMES.indexOf(band) > RISK_BAND_NAMES.indexOf(lower?.band)
    );
  });

export const checkTemplate = ({ kind, fields, riskBands }) => {
  if (fields.length > LIMITS.templateFields) {
    return [
      problem('template_too_long', 'fields', { max: LIMITS.templateFields }),
    ];
  }
  const fieldsByKey = new Map(fields.map(field => [field.key, field]));
  return found(
    ...fields.flatMap(field => checkFieldDefinition(field, kind, fieldsByKey)),
    riskBands &&
      !coversEveryScore(riskBands) &&
      problem('risk_bands_invalid', 'riskBands'),
  );
};
