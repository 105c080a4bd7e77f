import {
  generalThreadId,
  parseThreadId,
  ticketThreadId,
} from '#domain/messages';
import { reject } from './errors.js';

/** `{threadId}` with its `ticketId` or `engineerId`, from whichever was given. */
export function threadOf({ threadId, ticketId, engineerId }) {
  if (!threadId && ticketId)
    return { threadId: ticketThreadId(ticketId), ticketId };
  if (!threadId && engineerId)
    return { threadId: generalThreadId(engineerId), engineerId };
  const owner = parseThreadId(threadId);
  if (!owner.ticketId && !owner.engineerId) {
    reject(
      'threadId',
      'threadId must be ticket:<ticketId> or general:<engineerId>',
    );
  }
  if (ticketId && ticketId !== owner.ticketId) {
    reject('ticketId', 'ticketId must be the ticket that threadId names');
  }
  return { threadId, ...owner };
}

export const ticketIdOf = record =>
  record.ticketId ?? parseThreadId(record.threadId).ticketId;
