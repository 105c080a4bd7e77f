import { makeStyles, useTheme } from '../theme';
import { Field } from './Field';
import { Icon } from './Icon';
import { Box } from './primitives';
import { Text } from './Text';
import { Touchable } from './Touchable';

// More choices than this stand in two even columns.
const MOST_ON_A_LINE = 3;

const marks = {
  radio: { on: 'check-circle', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
};

const Choice = ({ role, label, tone = 'info', checked, isHalf, ...props }) => {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { fill, onFill } = tones[tone];
  const color = checked ? onFill : colors.text;

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={checked}
      style={[
        styles.choice,
        isHalf && styles.half,
        checked && { backgroundColor: fill, borderColor: fill },
      ]}
      {...props}
    >
      <Icon
        name={marks[role][checked ? 'on' : 'off']}
        color={checked ? onFill : 'muted'}
      />
      <Text variant="strong" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
};

const toggled = (values, value) =>
  values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];

/** `options` are `{value, label, tone?}`. With `multiple`, `value` is an array. */
export const ChoiceGroup = ({
  label,
  hideLabel,
  options,
  value,
  onChange,
  multiple,
  stacked,
  ...field
}) => {
  const styles = useStyles();
  const chosen = multiple ? (value ?? []) : [value];

  const choose = option =>
    onChange(multiple ? toggled(chosen, option.value) : option.value);

  return (
    <Field label={hideLabel ? null : label} {...field}>
      <Box
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={label}
        style={[styles.group, !stacked && styles.inline]}
      >
        {options.map(option => (
          <Choice
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            tone={option.tone}
            checked={chosen.includes(option.value)}
            isHalf={options.length > MOST_ON_A_LINE}
            onPress={() => choose(option)}
          />
        ))}
      </Box>
    </Field>
  );
};

const useStyles = makeStyles(({ colors, radius, spacing, target }) => ({
  group: { gap: spacing.sm },
  inline: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: '28%',
    maxWidth: '100%',
    minHeight: target.min + spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  half: { minWidth: '48.5%' },
  label: { flexShrink: 1 },
}));
