import { parseThreadId } from '@fieldjob/domain/messages';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState, List, Screen } from '../../controls';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import {
  selectThreadMessages,
  selectThreadUnreadCount,
} from '../../store/messages/selectors';
import { threadClosed, threadOpened } from '../../store/messages/slice';
import { markThreadRead } from '../../store/messages/thunks';
import { selectRecord } from '../../store/records';
import { MessageBubble } from './MessageBubble';
import { ReplyBox } from './ReplyBox';
import { useThreadTitle } from './useThreadTitle';

const FOLLOW_THE_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.5,
};

const isReply = ({ senderRole }) => senderRole === 'engineer';
const renderMessage = ({ item }) => <MessageBubble message={item} />;

export const ThreadScreen = ({ navigation, route }) => {
  const { threadId } = route.params;
  const { ticketId } = parseThreadId(threadId);
  const { t } = useTranslation('messages');
  const dispatch = useDispatch();
  const title = useThreadTitle(threadId);
  const isOnScreen = useIsOnScreen();
  const ticket = useSelector(state => selectRecord(state, 'tickets', ticketId));
  const messages = useSelector(state => selectThreadMessages(state, threadId));
  const unreadCount = useSelector(state =>
    selectThreadUnreadCount(state, threadId),
  );
  const list = useRef(null);
  const lastReplyId = messages.findLast(isReply)?.id;

  const openTicket = () =>
    navigation.navigate('Ticket', { ticketId }, { pop: true });

  useEffect(() => {
    if (!isOnScreen) return undefined;
    dispatch(threadOpened(threadId));
    return () => dispatch(threadClosed(threadId));
  }, [dispatch, threadId, isOnScreen]);

  useEffect(() => {
    if (isOnScreen && unreadCount > 0) dispatch(markThreadRead(threadId));
  }, [dispatch, threadId, isOnScreen, unreadCount]);

  // The list follows the end only from near it, but a reply is always shown.
  useEffect(() => {
    if (lastReplyId) list.current.scrollToEnd({ animated: false });
  }, [lastReplyId]);

  return (
    <Screen
      title={ticket?.reference ?? title}
      subtitle={ticket?.customerName}
      actions={
        ticket && [
          {
            icon: 'clipboard-text-outline',
            label: t('openTicket'),
            onPress: openTicket,
          },
        ]
      }
      scroll={false}
      footer={<ReplyBox key={threadId} threadId={threadId} />}
    >
      {messages.length > 0 ? (
        <List
          key={threadId}
          ref={list}
          data={messages}
          renderItem={renderMessage}
          maintainVisibleContentPosition={FOLLOW_THE_END}
        />
      ) : (
        <EmptyState
          icon="message-text-outline"
          title={t('empty.thread')}
          message={t('empty.threadHint')}
        />
      )}
    </Screen>
  );
};
