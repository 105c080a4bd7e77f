import { checkReply, parseThreadId } from '@fieldjob/domain/messages';
import { putDraft } from '../drafts';
import { save } from '../save';
import { selectEngineerId } from '../session/selectors';
import {
  REPLY_DRAFT,
  selectReplyDraft,
  selectUnreadMessages,
} from './selectors';

export const editReply =
  (threadId, body) =>
  (dispatch, getState, { newId }) => {
    const { ticketId } = parseThreadId(threadId);
    return dispatch(
      putDraft(REPLY_DRAFT, threadId, draft =>
        body
          ? { id: draft?.id ?? newId(), threadId, ticketId, body }
          : undefined,
      ),
    );
  };

export const sendReply = threadId =>
  save(state => {
    const draft = selectReplyDraft(state, threadId);
    if (!draft) return null;
    const record = {
      ...draft,
      body: draft.body.trim(),
      senderId: selectEngineerId(state),
      senderRole: 'engineer',
      sentAt: new Date().toISOString(),
    };
    return {
      problems: checkReply(record),
      writes: [
        {
          collection: 'messages',
          record,
          draft: { kind: REPLY_DRAFT, id: threadId },
        },
      ],
    };
  });

export const markThreadRead =
  threadId =>
  (dispatch, getState, { notifications }) => {
    notifications.cancelNotification(threadId);
    return dispatch(
      save(state => ({
        writes: selectUnreadMessages(state, threadId).map(({ id }) => ({
          collection: 'messageReads',
          record: { messageId: id },
        })),
      })),
    );
  };
