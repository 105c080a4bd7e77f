import RneuiButton from '@rneui/themed/dist/Button';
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
    <RneuiButton
      role="button"
      aria-label={title}
      aria-busy={busy}
      type="clear"
      TouchableComponent={Touchable}
      // Touchable does the dimming.
      style={null}
      disabled={disabled}
      onPress={busy ? undefined : press}
      containerStyle={[styles.container, resting && styles.resting, style]}
      buttonStyle={[styles.button, styles[variant], large && styles.large]}
      disabledStyle={variant !== 'plain' && styles.disabled}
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
    </RneuiButton>
  );
};

const useStyles = makeStyles(({ colors, tones, radius, spacing, target }) => ({
  container: { borderRadius: radius.card },
  resting: { pointerEvents: 'box-only' },
  button: {
    minHeight: target.min,
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  large: { minHeight: target.main },
  title: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  outlined: { borderColor: colors.accent },
  danger: { backgroundColor: tones.danger.fill },
  dangerOutlined: { borderColor: colors.danger },
  inverse: { backgroundColor: colors.onPrimary },
  disabled: { backgroundColor: tones.neutral.tint, borderColor: 'transparent' },
}));
