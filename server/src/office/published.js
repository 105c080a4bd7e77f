// What the office publishes besides tickets and engineers.
import { checkTemplate } from '#domain/forms/checkTemplate';
import { withSignOffFields } from '#domain/forms/signOff';
import { parseThreadId } from '#domain/messages';
import { assertValid, reject } from '../errors.js';
import { isSame } from '../store/records.js';
import { threadOf, ticketIdOf } from '../threads.js';

export const templates = {
  resolve(context, sent, stored) {
    // Tickets' gates go by the kinds of the templates that they require.
    if (stored && stored.kind !== sent.kind) {
      reject(
        'kind',
        `kind must stay ${stored.kind}; give another kind a new id`,
      );
    }
    assertValid(checkTemplate(sent));
    return withSignOffFields(sent);
  },

  build({ changes }, sent, stored) {
    const { version = 0, companyId, updatedAt, ...content } = stored ?? {};
    if (isSame(content, sent)) return stored;
    return changes.save('templateVersions', { ...sent, version: version + 1 });
  },
};

export const vehicles = {
  keep: (sent, stored) => ({
    lastOdometer: Math.max(sent.lastOdometer, stored.lastOdometer),
  }),
};

export const documents = {
  build: (context, sent, stored) => ({
    mime: 'application/octet-stream',
    ...stored,
    ...sent,
    storagePath: `/documents/${encodeURIComponent(sent.id)}/file`,
  }),
};

export const articles = {};

export const messages = {
  async load({ changes }, sent) {
    await changes.load('tickets', 'id', sent.map(ticketIdOf));
    await changes.load(
      'engineers',
      'id',
      sent.map(
        each => parseThreadId(each.threadId).engineerId ?? each.engineerId,
      ),
    );
  },

  resolve({ changes }, sent, stored) {
    const thread = threadOf(sent);
    if (
      !changes.get('tickets', thread.ticketId) &&
      !changes.get('engineers', thread.engineerId)
    ) {
      reject(
        'threadId',
        `threadId: there is no ticket or engineer for "${thread.threadId}"`,
      );
    }
    if (stored && stored.threadId !== thread.threadId) {
      reject('threadId', 'threadId cannot change once a message is sent');
    }
    if (stored?.senderRole === 'engineer' && stored.body !== sent.body) {
      reject('body', "body: an engineer's message cannot be changed");
    }
    return { id: sent.id, body: sent.body, ...thread };
  },

  build: ({ changes }, sent, stored) => ({
    ...(stored ?? {
      senderId: 'office',
      senderRole: 'office',
      sentAt: changes.now,
      sequence: changes.nextSequence(),
      readBy: [],
    }),
    ...sent,
  }),
};
