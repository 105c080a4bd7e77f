import { toMs } from '@fieldjob/domain/dates';
import { isUnread } from '@fieldjob/domain/messages';
import { createSelector } from '@reduxjs/toolkit';
import { selectDraft } from '../drafts';
import { groupBy } from '../groupBy';
import { NONE } from '../memo';
import { selectRecords } from '../records';
import { selectEngineerId } from '../session/selectors';

export const REPLY_DRAFT = 'reply';

const selectThreadsById = createSelector(
  [state => selectRecords(state, 'messages'), selectEngineerId],
  (all, engineerId) =>
    new Map(
      [...groupBy(all, message => message.threadId)].map(([id, messages]) => [
        id,
        {
          id,
          messages,
          last: messages.at(-1),
          unread: messages.filter(message => isUnread(message, engineerId)),
        },
      ]),
    ),
);

/** `{id, messages, unread, last}`, the most recently active first. */
export const selectThreads = createSelector([selectThreadsById], threads =>
  [...threads.values()].sort(
    (a, b) => toMs(b.last.sentAt) - toMs(a.last.sentAt),
  ),
);

export const selectUnreadCount = createSelector([selectThreadsById], threads =>
  [...threads.values()].reduce((total, { unread }) => total + unread.length, 0),
);

export const selectThreadMessages = (state, threadId) =>
  selectThreadsById(state).get(threadId)?.messages ?? NONE;

export const selectUnreadMessages = (state, threadId) =>
  selectThreadsById(state).get(threadId)?.unread ?? NONE;

export const selectThreadUnreadCount = (state, threadId) =>
  selectUnreadMessages(state, threadId).length;

export const selectReplyDraft = (state, threadId) =>
  selectDraft(state, REPLY_DRAFT, threadId);
