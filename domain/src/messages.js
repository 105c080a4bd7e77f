import { LIMITS } from './limits.js';
import { found, problem } from './problems.js';
import { groupThousands, isBlank } from './text.js';

export const ticketThreadId = ticketId => `ticket:${ticketId}`;

export const generalThreadId = engineerId => `general:${engineerId}`;

// {ticketId} or {engineerId}; neither when the id is not a thread's.
export const parseThreadId = threadId => {
  const [, kind, id] = /^(ticket|general):([\s\S]+)$/.exec(threadId) ?? [];
  if (!kind) return {};
  return kind === 'ticket' ? { ticketId: id } : { engineerId: id };
};

export const isUnread = (message, engineerId) =>
  message.senderId !== engineerId && !message.readBy?.includes(engineerId);

// An emoji is two UTF-16 units but counts as one character.
export const characterCount = text =>
  text.length - (text.match(/[\ud800-\udbff]/g)?.length ?? 0);

export const checkReply = ({ body }) =>
  isBlank(body)
    ? [problem('message_empty', 'body')]
    : found(
        characterCount(body) > LIMITS.messageCharacters &&
          problem('message_too_long', 'body', {
            max: groupThousands(LIMITS.messageCharacters),
          }),
      );
