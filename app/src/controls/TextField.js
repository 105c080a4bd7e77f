import { text as TEXT_SCHEMA } from '@fieldjob/domain/schemas/parts';
import { makeStyles } from '../theme';
import { Field } from './Field';
import { Icon } from './Icon';
import { InputBox } from './InputBox';
import { Text } from './Text';

/** Other props go to the TextInput. With `hideLabel` the label only names it. */
export const TextField = ({
  label,
  hideLabel,
  hint,
  error,
  required,
  icon,
  prefix,
  style,
  ...props
}) => {
  const styles = useStyles();
  const leading = icon ? (
    <Icon name={icon} color="muted" />
  ) : (
    prefix && (
      <Text variant="input" color="muted">
        {prefix}
      </Text>
    )
  );

  return (
    <Field
      label={hideLabel ? null : label}
      hint={hint}
      error={error}
      required={required}
      style={style}
    >
      <InputBox
        aria-label={label}
        aria-required={required}
        aria-invalid={Boolean(error)}
        maxLength={TEXT_SCHEMA.maxLength}
        // Android crashes on a hint that is not text, such as false.
        accessibilityHint={error || hint || undefined}
        leading={leading}
        boxStyle={error ? styles.invalid : null}
        {...props}
      />
    </Field>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  invalid: {
    borderColor: colors.danger,
    boxShadow: `inset 0 0 0 1px ${colors.danger}`,
  },
}));
