import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import moment from 'moment';
import { Text, View } from 'react-native';
import { makeStyles, useTheme } from '../../theme';

export const MODES = {
  date: {
    stored: 'YYYY-MM-DD',
    shown: 'ddd D MMM YYYY',
    icon: 'calendar-blank-outline',
  },
  time: { stored: 'HH:mm', shown: 'HH:mm', icon: 'clock-outline' },
};

export const shownValue = (mode, value) =>
  value && moment(value, MODES[mode].stored).format(MODES[mode].shown);

/** How the field looks: British order, whatever the device's language. */
export const DateTimeBox = ({ mode, value, placeholder, invalid, pressed }) => {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View
      aria-hidden
      style={[styles.box, invalid && styles.invalid, pressed && styles.pressed]}
    >
      <Text style={[styles.text, !value && styles.placeholder]}>
        {shownValue(mode, value) || placeholder}
      </Text>
      <MaterialDesignIcons
        name={MODES[mode].icon}
        size={22}
        color={colors.accent}
      />
    </View>
  );
};

const useStyles = makeStyles(({ colors, radius, spacing, target, type }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: target.min,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.input,
  },
  invalid: { borderColor: colors.danger },
  pressed: { opacity: 0.7 },
  text: { ...type.input, flex: 1, color: colors.text },
  placeholder: { color: colors.muted },
}));
