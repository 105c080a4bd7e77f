import { isUnread } from '@fieldjob/domain/messages';
import { createSelector } from '@reduxjs/toolkit';
import { selectDraft } from '../drafts';
import { groupBy } from '../groupBy';
import { NONE } from '../memo';
import { selectPastRecords } from '../past';
import { selectCurrentRecords, selectRecordsBy } from '../records';
import { selectEngineerId } from '../session/selectors';

export const REPLY_DRAFT = 'reply';

const selectCurrentThreads = createSelector(
  [state => selectCurrentRecords(state, 'messages'), selectEngineerId],
  (all, engineerId) =>
    new Map(
      [...groupBy(all, message => message.threadId)].map(([id, messages]) => [
        id,
        {
          id,
          last: messages.at(-1),
          unread: messages.filter(message => isUnread(message, engineerId)),
        },
      ]),
    ),
);

// Every instant is written in one form, so they compare as text.
const latestFirst = ({ last: a }, { last: b }) =>
  Number(a.sentAt < b.sentAt) - Number(a.sentAt > b.sentAt);

const selectPastThreads = createSelector(
  [state => selectPastRecords(state, 'messages')],
  messages => {
    const threads = new Map();
    for (const last of messages) {
      const id = last.threadId;
      if (last.sequence < threads.get(id)?.last.sequence) continue;
      threads.set(id, { id, last, unread: NONE });
    }
    return threads;
  },
);

/** `{id, unread, last}`, the most recently active first. */
export const selectThreads = createSelector(
  [selectPastThreads, selectCurrentThreads],
  (past, current) => {
    const threads = new Map(past);
    for (const [id, thread] of current) {
      const last = past.get(id)?.last;
      const isBehind = last?.sequence > thread.last.sequence;
      threads.set(id, isBehind ? { ...thread, last } : thread);
    }
    return [...threads.values()].sort(latestFirst);
  },
);

export const selectUnreadCount = createSelector(
  [selectCurrentThreads],
  threads =>
    [...threads.values()].reduce(
      (total, { unread }) => total + unread.length,
      0,
    ),
);

export const selectThreadMessages = (state, threadId) =>
  selectRecordsBy(state, 'messages', 'threadId', threadId);

export const selectUnreadMessages = (state, threadId) =>
  selectCurrentThreads(state).get(threadId)?.unread ?? NONE;

export const selectThreadUnreadCount = (state, threadId) =>
  selectUnreadMessages(state, threadId).length;

export const selectReplyDraft = (state, threadId) =>
  selectDraft(state, REPLY_DRAFT, threadId);
