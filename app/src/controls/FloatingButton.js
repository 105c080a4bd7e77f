import { makeStyles } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Goes in a Screen's `floating`, which keeps the content clear of it. */
export const FloatingButton = ({ title, icon = 'plus', ...props }) => {
  const styles = useStyles();

  return (
    <Touchable aria-label={title} style={styles.button} {...props}>
      <Icon name={icon} size={24} color="onPrimary" />
      <Text variant="title" color="onPrimary" style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, spacing, target }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: target.main,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xl,
    borderRadius: target.main / 2,
    backgroundColor: colors.primary,
    boxShadow: '0 3px 8px rgba(0, 0, 0, 0.28)',
  },
  title: { flexShrink: 1 },
}));
