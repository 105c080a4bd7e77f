import { i18n } from '../../locales/i18n';
import { selectRecord } from '../records';
import { onPull } from '../syncStatus';
import { selectUnreadMessages } from './selectors';
import { selectOpenThreadId } from './slice';

const PREVIEW_CHARACTERS = 300;

const t = i18n.getFixedT(null, 'messages', 'notification');

// One a thread, so a newer message replaces the last and reading clears it.
const notificationFor = (state, { threadId, ticketId, body }) => {
  const reference = selectRecord(state, 'tickets', ticketId)?.reference;
  const count = selectUnreadMessages(state, threadId).length;
  return {
    id: threadId,
    title: t(reference ? 'aboutTicket' : 'general', { count, reference }),
    body: [...body].slice(0, PREVIEW_CHARACTERS).join(''),
    data: { route: 'Thread', params: { threadId } },
  };
};

/** Raises a notification for each thread in which a pull brings unread messages. */
export const announceMessages = ({ dispatch, getState }, { notifications }) =>
  dispatch(
    onPull(({ changes, first }) => {
      if (first) return;
      const state = getState();
      const arrivals = changes.filter(
        ({ collection, before }) => collection === 'messages' && !before,
      );
      const arrivedIds = new Set(arrivals.map(({ after }) => after?.id));
      const threadIds = new Set(arrivals.map(({ after }) => after?.threadId));
      threadIds.delete(selectOpenThreadId(state));
      for (const threadId of threadIds) {
        const latest = selectUnreadMessages(state, threadId).at(-1);
        if (arrivedIds.has(latest?.id))
          notifications.showNotification(notificationFor(state, latest));
      }
    }),
  );
