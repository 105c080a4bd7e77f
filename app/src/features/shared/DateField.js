import { useTranslation } from 'react-i18next';
import { Field } from '../../controls';
import { DateTimeInput } from '../../device/dateTime/DateTimeInput';

/** A required date with its label and error. Other props go to the DateTimeInput. */
export const DateField = ({ label, error, ...input }) => {
  const { t } = useTranslation();

  return (
    <Field required label={label} error={error}>
      <DateTimeInput
        label={label}
        placeholder={t('chooseDate')}
        invalid={Boolean(error)}
        {...input}
      />
    </Field>
  );
};
