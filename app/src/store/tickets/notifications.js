import { changedDetails } from '@fieldjob/domain/ticketChanges';
import { formatWindow } from '../../locales/format';
import { i18n } from '../../locales/i18n';

// More than this at once, such as a week's rota, come as one notification.
const MOST_SEPARATE = 3;

const t = i18n.getFixedT(null, 'tickets');

export const notificationIdOf = ticketId => `ticket-news:${ticketId}`;

const changesIn = ({ before, after }) =>
  changedDetails(before, after)
    .map(name => t(`detail.${name}`).toLowerCase())
    .join(', ');

const aboutOne = news => {
  const ticket = news.after ?? news.before;
  const words = {
    reference: ticket.reference,
    customer: ticket.customerName,
    window: formatWindow(ticket),
    context: ticket.priority,
    changes: news.kind === 'changed' ? changesIn(news) : '',
  };
  return {
    id: notificationIdOf(ticket.id),
    title: t(`notification.${news.kind}.title`, words),
    body: t(`notification.${news.kind}.body`, words),
    data: { route: 'Ticket', params: { ticketId: ticket.id } },
  };
};

const aboutMany = news => {
  const counts = new Map();
  for (const { kind } of news) counts.set(kind, (counts.get(kind) ?? 0) + 1);
  return {
    id: 'ticket-news',
    title: t('notification.many', { count: news.length }),
    body: [...counts]
      .map(([kind, count]) => t(`notification.${kind}.count`, { count }))
      .join(', '),
    data: { route: 'Tickets' },
  };
};

/** The notifications for one pull's `{kind, before, after}` items. */
export const notificationsFor = news =>
  news.length > MOST_SEPARATE ? [aboutMany(news)] : news.map(aboutOne);
