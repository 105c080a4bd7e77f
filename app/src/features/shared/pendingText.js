import { i18n } from '../../locales/i18n';

const t = i18n.getFixedT(null, 'today', 'pending');

/** "1 form and 2 media", from the outbox's pending counts. */
export const pendingText = ({ records, media }) => {
  const parts = Object.entries({ ...records, media })
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(kind, { count }));
  const last = parts.pop();
  return parts.length > 0 ? t('and', { first: parts.join(', '), last }) : last;
};
