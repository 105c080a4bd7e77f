// Changes to an assessment's hazards, and what earlier ones offer it.
import { squash } from '../text.js';
import { answerOf, hasAnswer, shownFields } from './answers.js';
import { hazardsOf } from './risk.js';

const isSameName = (a, b) => squash(a) === squash(b);

const isOther = (a, b) => a.key !== b.key || a.name !== b.name;

// The field, then each one that it depends on.
export const dependencyChain = (template, key) => {
  const field = template.fields.find(other => other.key === key);
  return field.showIf
    ? [field, ...dependencyChain(template, field.showIf.key)]
    : [field];
};

// "dust" typed by hand is the listed "Dust", with its controls and questions.
export const hazardNamed = (field, submission, typed) => {
  const known = hazardsOf(field, submission);
  const listed = field.options.find(option => isSameName(option, typed));
  return (
    known.find(({ name }) => isSameName(name, typed)) ?? {
      key: field.key,
      name: listed ?? typed.trim(),
      controls: [],
    }
  );
};

// Adds or replaces a hazard, and gives the answers that its field needs in order to show.
export const withHazard = (template, submission, hazard) => {
  const values = { ...submission.values };
  let answer = hazard.name;
  for (const { key, type, showIf } of dependencyChain(template, hazard.key)) {
    const before = answerOf(values, key);
    if (!hasAnswer(before, answer)) {
      values[key] = type === 'multi' ? [...(before ?? []), answer] : answer;
    }
    answer = showIf?.is;
  }
  const others = submission.hazards.filter(other => isOther(other, hazard));
  return { ...submission, values, hazards: [...others, hazard] };
};

export const withoutHazard = (submission, hazard) => ({
  ...submission,
  values: {
    ...submission.values,
    [hazard.key]: submission.values[hazard.key].filter(
      name => name !== hazard.name,
    ),
  },
  hazards: submission.hazards.filter(other => isOther(other, hazard)),
});

/**
 * The hazards of `earlier` assessments or visits (newest first) that this one lacks,
 * as {hazard, source}. Each is moved to the field of this template that suits it.
 */
export const offeredHazards = (template, submission, earlier) => {
  const fields = template.fields.filter(field => field.hazards);
  if (fields.length === 0) return [];
  const taken = new Set(
    shownFields(template, submission.values)
      .flatMap(field => hazardsOf(field, submission))
      .map(({ name }) => squash(name)),
  );
  const offers = [];
  for (const source of earlier) {
    for (const hazard of source.hazards ?? []) {
      if (taken.has(squash(hazard.name))) continue;
      taken.add(squash(hazard.name));
      const { key } =
        fields.find(({ options }) => options.includes(hazard.name)) ??
        fields.find(field => field.key === hazard.key) ??
        fields[0];
      offers.push({ hazard: { ...hazard, key }, source });
    }
  }
  return offers;
};
