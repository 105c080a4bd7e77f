import { ActivityIndicator } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTapGuard } from './useTapGuard';

const inks = {
  primary: 'onPrimary',
  outlined: 'accent',
  danger: 'onPrimary',
  dangerOutlined: 'danger',
  plain: 'accent',
  inverse: 'primary',
};

export const Button = ({
  title,
  onPress,
  variant = 'primary',
  icon,
  large,
  busy,
  disabled,
  style,
  ...props
}) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { press, resting } = useTapGuard(onPress);
  const ink = disabled ? 'muted' : inks[variant];

  return (
    <Touchable
      aria-label={title}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : press}
      style={[
        styles.button,
        styles[variant],
        large && styles.large,
        disabled && variant !== 'plain' && styles.disabled,
        resting && styles.resting,
        style,
      ]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && icon && <Icon name={icon} color={ink} />}
      <Text
        variant={large ? 'header' : 'title'}
        color={ink}
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, tones, radius, spacing, target }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: target.min,
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  resting: { pointerEvents: 'none' },
  large: { minHeight: target.main },
  title: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  outlined: { borderColor: colors.accent },
  danger: { backgroundColor: tones.danger.fill },
  dangerOutlined: { borderColor: colors.danger },
  inverse: { backgroundColor: colors.onPrimary },
  disabled: { backgroundColor: tones.neutral.tint, borderColor: 'transparent' },
}));
