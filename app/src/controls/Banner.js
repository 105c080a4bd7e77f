import { useTranslation } from 'react-i18next';
import { makeStyles, useTheme } from '../theme';
import { Announcement } from './Announcement';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Box } from './primitives';
import { Text } from './Text';
import { toneIcons } from './toneIcons';

export const Banner = ({
  tone = 'info',
  icon = toneIcons[tone],
  title,
  message,
  action,
  onDismiss,
  announced = tone === 'danger',
  children,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tint } = useTheme().tones[tone];

  return (
    <Box style={[styles.banner, { backgroundColor: tint }]}>
      {announced && <Announcement title={title} message={message} />}
      <Icon name={icon} color={tone} />
      <Box style={styles.body}>
        {title ? (
          <Text variant="title" color={tone}>
            {title}
          </Text>
        ) : null}
        {message ? <Text>{message}</Text> : null}
        {children}
        {action && (
          <Button variant="outlined" style={styles.action} {...action} />
        )}
      </Box>
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('dismiss')}
          color={tone}
          style={styles.dismiss}
          onPress={onDismiss}
        />
      )}
    </Box>
  );
};

const useStyles = makeStyles(({ radius, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  body: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.sm },
  dismiss: { margin: -spacing.md },
}));
