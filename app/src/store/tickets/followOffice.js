import { detailsOf, newsOf } from '@fieldjob/domain/ticketChanges';
import { isOpen } from '@fieldjob/domain/ticketStatus';
import { raiseTicketNotice } from '../notices';
import { save } from '../save';
import { onPull } from '../syncStatus';
import { notificationsFor } from './notifications';
import { FORMER_DETAILS, selectFormerDetails } from './selectors';

// These take work out of the engineer's hands, so a notification is not enough.
const isInterruption = ({ kind, before }) =>
  kind === 'cancelled' ||
  kind === 'reassigned' ||
  (kind === 'reissued' && isOpen(before));

// The first change keeps the old details; a ticket that is over needs none.
const formerDetailsFor = (state, { kind, before, after }) => {
  if (!before) return [];
  const local = { kind: FORMER_DETAILS, id: before.id };
  if (selectFormerDetails(state, before.id)) {
    return after && isOpen(after) ? [] : [local];
  }
  return kind === 'changed' || kind === 'reissued'
    ? [{ ...local, value: detailsOf(before) }]
    : [];
};

/** The service that turns the tickets of each pull into notices and notifications. */
export const followOffice = ({ dispatch }, { announce, notifications }) =>
  dispatch(
    onPull(({ changes, first }) => {
      const tickets = changes
        .filter(({ collection }) => collection === 'tickets')
        .map(change => ({
          ...change,
          kind: newsOf(change.before, change.after),
        }));
      if (first || tickets.length === 0) return;
      const news = tickets.filter(({ kind }) => kind);

      dispatch(
        save(state => ({
          locals: tickets.flatMap(change => formerDetailsFor(state, change)),
        })),
      );
      for (const { before } of news.filter(isInterruption)) {
        dispatch(raiseTicketNotice(before.id));
      }
      for (const notification of notificationsFor(news)) {
        notifications.showNotification(notification);
        announce(notification.title);
      }
    }),
  );
