import { isUnread } from '@fieldjob/domain/messages';
import { createSelector } from '@reduxjs/toolkit';
import { selectDraft } from '../drafts';
import { byField } from '../groupBy';
import { byId, NONE } from '../memo';
import { selectPastRecords } from '../past';
import { selectCurrentRecords, selectRecordsBy } from '../records';
import { selectEngineerId } from '../session/selectors';

export const REPLY_DRAFT = 'reply';

const selectCurrentThreads = createSelector(
  [state => selectCurrentRecords(state, 'messages'), selectEngineerId],
  (all, engineerId) =>
    new Map(
      [...byField(all, 'threadId')].map(([id, messages]) => [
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

const later = (a, b) => (a?.sequence > b.sequence ? a : b);

const selectPastThreads = createSelector(
  [state => selectPastRecords(state, 'messages')],
  all =>
    [...byField(all, 'threadId')]
      .map(([id, messages]) => ({
        id,
        last: messages.reduce(later),
        unread: NONE,
      }))
      .sort(latestFirst),
);

/** `{id, unread, last}`, the most recently active first. */
export const selectThreads = createSelector(
  [selectPastThreads, selectCurrentThreads],
  (past, current) =>
    [...current.values()]
      .map(thread => {
        const last = later(byId(past).get(thread.id)?.last, thread.last);
        return last === thread.last ? thread : { ...thread, last };
      })
      .concat(past.filter(({ id }) => !current.has(id)))
      .sort(latestFirst),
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
