import { useTranslation } from 'react-i18next';
import { Column, Field, SwitchRow } from '../../controls';
import { DateTimeInput } from '../../device/dateTime/DateTimeInput';

/** The date and half-day flag of a request's `start` or `end`. */
export const LeaveDay = ({
  edge,
  date,
  min,
  isHalf,
  error,
  onDateChange,
  onHalfChange,
}) => {
  const { t } = useTranslation('leave');
  const label = t(`${edge}.date`);

  return (
    <Column gap="none">
      <Field required label={label} error={error}>
        <DateTimeInput
          label={label}
          placeholder={t('chooseDate')}
          value={date}
          min={min}
          invalid={Boolean(error)}
          onChange={onDateChange}
        />
      </Field>
      <SwitchRow
        label={t(`${edge}.half`)}
        value={isHalf}
        onChange={onHalfChange}
      />
    </Column>
  );
};
