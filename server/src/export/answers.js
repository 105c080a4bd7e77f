import { answerOf, shownFields } from '#domain/forms/answers';
import { initialScore, residualScore } from '#domain/forms/risk';
import { describeAnswer } from '../wording.js';

/** A form's answers, one to a line, each after its question. */
export const describeAnswers = (template, { values }) =>
  shownFields(template, values)
    .flatMap(field => {
      const words = describeAnswer(field, answerOf(values, field.key));
      return words ? `${field.label.replace(/[^?:]$/, '$&:')} ${words}` : [];
    })
    .join('\n');

export const describeHazards = ({ hazards = [] }) =>
  hazards
    .map(hazard => {
      const [before = 'unscored', after = 'unscored'] = [
        initialScore(hazard),
        residualScore(hazard),
      ];
      return `${hazard.name}: ${before} before controls, ${after} after (${hazard.controls?.join('; ') || 'none'})`;
    })
    .join('\n');
