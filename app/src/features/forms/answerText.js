import { isCheckItem } from '@fieldjob/domain/forms/vehicleCheck';
import { formatDate, formatNumber } from '../../locales/format';
import { i18n } from '../../locales/i18n';

const RESULT_TONES = { pass: 'success', advisory: 'warning', fail: 'danger' };

/** One of a field's choices in words. */
export const optionText = (field, option) => {
  if (field.type === 'boolean') return i18n.t(option ? 'yes' : 'no');
  return isCheckItem(field)
    ? i18n.t(`vehicles:result.${option.toLowerCase()}`)
    : String(option);
};

/** The tone of a choice once it is chosen. */
export const optionTone = (field, option) => {
  if (option === field.stopIf) return 'danger';
  return isCheckItem(field) ? RESULT_TONES[option.toLowerCase()] : 'info';
};

/** A typed answer in words. A draft's may not fit its field yet. */
export const typedText = (field, value) => {
  if (field.type === 'date') return formatDate(value);
  return value >= 10000 && Number.isInteger(value)
    ? formatNumber(value)
    : String(value);
};
