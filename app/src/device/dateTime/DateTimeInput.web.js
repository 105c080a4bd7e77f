import { unstable_createElement as createElement } from 'react-native';
import { useTheme } from '../../theme';
import { useDateTimeStyles } from './styles';

// The browser's own field already speaks YYYY-MM-DD and HH:mm.
export const DateTimeInput = ({
  mode = 'date',
  value,
  onChange,
  label,
  min,
  max,
  invalid = false,
}) => {
  const theme = useTheme();
  const styles = useDateTimeStyles();

  return createElement('input', {
    type: mode,
    value: value ?? '',
    min,
    // With no maximum, a year may run to six digits.
    max: max ?? (mode === 'date' ? '9999-12-31' : undefined),
    'aria-label': label,
    'aria-invalid': invalid,
    onChange: ({ target }) => onChange(target.value || undefined),
    style: [
      styles.field,
      styles.text,
      !value && styles.placeholder,
      invalid && styles.invalid,
      { colorScheme: theme.mode },
    ],
  });
};
