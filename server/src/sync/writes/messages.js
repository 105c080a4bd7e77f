import { checkReply } from '#domain/messages';
import { assertValid, reject } from '../../errors.js';
import { threadOf } from '../../threads.js';
import { assertRepeat } from '../sender.js';

function assertInThread(sender, { ticketId, engineerId }) {
  if (ticketId) sender.ticket(ticketId);
  else if (engineerId !== sender.engineer.id) {
    reject('threadId', 'This thread is not one of yours', 'not_found');
  }
}

export function messages(sender, message, stored) {
  if (stored) return assertRepeat(stored, message);
  const { changes, engineer } = sender;
  const thread = threadOf({ ...message, engineerId: engineer.id });
  assertInThread(sender, thread);
  assertValid(checkReply(message));
  sender.save('messages', {
    ...message,
    ...thread,
    senderId: engineer.id,
    senderRole: 'engineer',
    sentAt: message.sentAt ?? changes.now,
    readBy: [engineer.id],
  });
}

export function messageReads(sender, { messageId }) {
  const { changes, engineer } = sender;
  const message = changes.get('messages', messageId);
  if (!message)
    reject('messageId', 'This thread is not one of yours', 'not_found');
  assertInThread(sender, message);
  changes.update('messages', {
    ...message,
    readBy: [...new Set([...message.readBy, engineer.id])],
  });
}
