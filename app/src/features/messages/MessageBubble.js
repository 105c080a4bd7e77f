import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Text } from '../../controls';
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
    <View style={[styles.message, isMine && styles.mine]}>
      <View style={[styles.bubble, isMine && styles.myBubble]}>
        <Text selectable color={isMine ? 'onPrimary' : 'text'}>
          {message.body}
        </Text>
      </View>
      <Text variant="caption" color="muted">
        {t('byline', {
          sender: isMine ? t('you') : other,
          time: formatDateTime(message.sentAt),
        })}
      </Text>
      {isMine && (
        <View>
          <SyncBadge collection="messages" id={message.id} />
        </View>
      )}
    </View>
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
