import { View } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A filled pill for a state; `soft` for the lesser ones beside it. */
export const Badge = ({ label, tone = 'info', icon, soft }) => {
  const styles = useStyles();
  const { fill, onFill, tint, text } = useTheme().tones[tone];
  const color = soft ? text : onFill;

  return (
    <View style={[styles.badge, { backgroundColor: soft ? tint : fill }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="badge" style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );
};

const useStyles = makeStyles(({ radius, spacing }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
}));
