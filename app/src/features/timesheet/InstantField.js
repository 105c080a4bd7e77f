import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Field, Row } from '../../controls';
import { DateTimeInput } from '../../device/dateTime/DateTimeInput';
import { makeStyles } from '../../theme';

/** A date beside a time. `value` is `{date, time}`. */
export const InstantField = ({ label, value, error, onChange }) => {
  const { t } = useTranslation('timesheet');
  const styles = useStyles();
  const { date, time } = value;

  return (
    <Field label={label} error={error}>
      <Row wrap>
        {['date', 'time'].map(mode => (
          <View key={mode} style={styles[mode]}>
            <DateTimeInput
              mode={mode}
              label={t(`correct.${mode}`, { label })}
              value={value[mode]}
              invalid={Boolean(error)}
              onChange={part => onChange({ date, time, [mode]: part })}
            />
          </View>
        ))}
      </Row>
    </Field>
  );
};

const useStyles = makeStyles(({ textRoom }) => ({
  date: {
    flexGrow: 2,
    flexShrink: 1, // iOS opens its calendar in place, and that needs the whole width.
    flexBasis: Platform.OS === 'ios' ? '100%' : textRoom(190),
  },
  time: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(110) },
}));
