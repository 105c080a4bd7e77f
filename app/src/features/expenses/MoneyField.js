import { parsePence, toPounds } from '@fieldjob/domain/money';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../controls';

/** Holds text, so nothing typed is lost. On leaving it shows how that was read. */
export const MoneyField = ({ value = '', onChangeText, ...field }) => {
  const { t } = useTranslation('expenses');

  const tidy = () => {
    const pence = parsePence(value);
    if (Number.isSafeInteger(pence)) onChangeText(toPounds(pence));
  };

  return (
    <TextField
      prefix="£"
      inputMode="decimal"
      placeholder={t('zero')}
      value={value}
      onChangeText={onChangeText}
      onBlur={tidy}
      {...field}
    />
  );
};
