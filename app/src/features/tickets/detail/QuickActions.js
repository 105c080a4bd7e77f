import { isPosition, siteOf } from '@fieldjob/domain/geo';
import { ticketThreadId } from '@fieldjob/domain/messages';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Box, Icon, Text, Touchable } from '../../../controls';
import { CountBubble, withCount } from '../../../controls/CountBubble';
import { selectThreadUnreadCount } from '../../../store/messages/selectors';
import { makeStyles } from '../../../theme';
import { ManageSheet } from '../manage/ManageSheet';
import { callSite, navigateToSite } from '../siteActions';

const Action = ({ icon, label, count, onPress }) => {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={withCount(label, count)}
      style={styles.action}
      onPress={onPress}
    >
      <Icon name={icon} size={24} />
      <Text variant="label" color="accent">
        {label}
      </Text>
      {count > 0 && <CountBubble count={count} />}
    </Touchable>
  );
};

export const QuickActions = memo(({ ticket }) => {
  const { t } = useTranslation('tickets', { keyPrefix: 'action' });
  const styles = useStyles();
  const navigation = useNavigation();
  const [isManaging, setIsManaging] = useState(false);
  const threadId = ticketThreadId(ticket.id);
  const unread = useSelector(state => selectThreadUnreadCount(state, threadId));

  return (
    <Box style={styles.actions}>
      {isPosition(siteOf(ticket)) && (
        <Action
          icon="navigation-variant"
          label={t('navigate')}
          onPress={() => navigateToSite(ticket)}
        />
      )}
      {ticket.contactPhone ? (
        <Action
          icon="phone"
          label={t('call')}
          onPress={() => callSite(ticket)}
        />
      ) : null}
      {!ticket.removed && (
        <Action
          icon="message-text"
          label={t('message')}
          count={unread}
          onPress={() => navigation.navigate('Thread', { threadId })}
        />
      )}
      <Action
        icon="dots-horizontal-circle"
        label={t('manage')}
        onPress={() => setIsManaging(true)}
      />
      {isManaging && (
        <ManageSheet ticket={ticket} onClose={() => setIsManaging(false)} />
      )}
    </Box>
  );
});

const useStyles = makeStyles(({ tones, radius, spacing, textRoom }) => ({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: spacing.xs,
  },
  action: {
    flexGrow: 1,
    flexBasis: textRoom(62),
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: tones.info.tint,
  },
}));
