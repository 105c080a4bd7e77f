import { i18n } from '../../locales/i18n';
import { optionText } from '../forms/answerText';

/** Why an assessment is a stop, for one of the domain's `stopCauses`. */
export const causeText = ({ cause, reason, field, answer, hazard, score }) => {
  if (cause === 'reason') return reason;
  return cause === 'hazard'
    ? i18n.t('risk:cause.hazard', { name: hazard.name, score })
    : i18n.t('risk:cause.answer', {
        question: field.label,
        answer: optionText(field, answer),
      });
};
