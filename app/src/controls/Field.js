import { makeStyles } from '../theme';
import { Announcement } from './Announcement';
import { Icon } from './Icon';
import { Box } from './primitives';
import { Text } from './Text';

/** Announced after `label`, unless it is `standing`: not the answer to anything just done. */
export const FieldError = ({ label, message, standing }) => {
  const styles = useStyles();

  if (!message) return null;
  return (
    <Box style={styles.error}>
      {!standing && (
        <Announcement title={label ? `${label}: ${message}` : message} />
      )}
      <Icon name="alert-circle" size={20} color="danger" />
      <Text variant="secondary" color="danger" style={styles.message}>
        {message}
      </Text>
    </Box>
  );
};

/** The label, hint and error around any kind of input. */
export const Field = ({ label, hint, error, required, style, children }) => {
  const styles = useStyles();

  return (
    <Box style={[styles.field, style]}>
      {label ? (
        <Text variant="label">
          {label}
          {required && (
            <Text aria-hidden variant="label" color="danger">
              {' *'}
            </Text>
          )}
        </Text>
      ) : null}
      {hint ? (
        <Text variant="secondary" color="muted">
          {hint}
        </Text>
      ) : null}
      {children}
      <FieldError label={label} message={error} />
    </Box>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
}));
