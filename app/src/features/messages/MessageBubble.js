import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Box, Text } from '../../controls';
import { formatDateTime } from '../../locales/format';
import { selectEngineerId } from '../../store/session/selectors';
import { makeStyles } from '../../theme';
import { SyncBadge } from '../shared/SyncBadge';

export const MessageBubble = ({ message }) => {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const isMine = useSelector(selectEngineerId) === message.senderId;
  const other =
    message.senderRole === 'office' ? t('office') : message.engineerName;

  return (
    <Box style={[styles.message, isMine && styles.mine]}>
      <Box style={[styles.bubble, isMine && styles.myBubble]}>
        <Text selectable color={isMine ? 'onPrimary' : 'text'}>
          {message.body}
        </Text>
      </Box>
      <Text variant="caption" color="muted">
        {t('byline', {
          sender: isMine ? t('you') : other,
          time: formatDateTime(message.sentAt),
        })}
      </Text>
      {isMine && (
        <Box>
          <SyncBadge collection="messages" id={message.id} />
        </Box>
      )}
    </Box>
  );
};

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  message: { alignItems: 'flex-start', gap: 2 },
  mine: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  myBubble: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
