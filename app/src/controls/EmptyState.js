import { makeStyles } from '../theme';
import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { Box } from './primitives';
import { Text } from './Text';

/** Its title is a heading of `level`: 1 where it stands in for a whole screen. */
export const EmptyState = ({
  icon,
  tone,
  title,
  level = 2,
  message,
  action,
}) => {
  const styles = useStyles();

  return (
    <Box style={styles.box}>
      {icon && <IconDisc name={icon} tone={tone} size={64} />}
      <Text
        role="heading"
        aria-level={level}
        variant="header"
        style={[styles.text, styles.apart]}
      >
        {title}
      </Text>
      {message ? (
        <Text color="muted" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && <Button variant="outlined" style={styles.apart} {...action} />}
    </Box>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  box: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl },
  text: { maxWidth: '100%', textAlign: 'center' },
  apart: { marginTop: spacing.md },
}));
