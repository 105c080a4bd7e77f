import { useState } from 'react';
import { unstable_createElement as createElement, View } from 'react-native';
import { makeStyles } from '../../theme';
import { FILL_PARENT } from '../webStyles';
import { DateTimeBox } from './DateTimeBox';

// The browser's own field lies unseen over ours, and shows only for the keyboard.
export const DateTimeInput = ({
  mode = 'date',
  value,
  onChange,
  label,
  placeholder,
  min,
  max,
  invalid = false,
}) => {
  const styles = useStyles();
  const [isTyping, setIsTyping] = useState(false);

  return (
    <View>
      <DateTimeBox {...{ mode, value, placeholder, invalid }} />
      {createElement('input', {
        type: mode,
        value: value ?? '',
        min,
        // With no maximum, a year may run to six digits.
        max: max ?? (mode === 'date' ? '9999-12-31' : undefined),
        'aria-label': label,
        'aria-invalid': invalid,
        onChange: ({ target }) => onChange(target.value || undefined),
        onClick: ({ target }) => target.showPicker?.(),
        onKeyUp: () => setIsTyping(true),
        onBlur: () => setIsTyping(false),
        style: [styles.input, !isTyping && styles.unseen],
      })}
    </View>
  );
};

const useStyles = makeStyles(({ colors, mode, radius, spacing, type }) => ({
  input: {
    ...FILL_PARENT,
    ...type.input,
    boxSizing: 'border-box',
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.input,
    color: colors.text,
    colorScheme: mode,
    cursor: 'pointer',
  },
  unseen: { opacity: 0 },
}));
