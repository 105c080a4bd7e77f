import { i18n } from '../locales/i18n';
import { selectPendingCounts } from './outbox';
import { selectIsOnline, selectSyncError } from './syncStatus';

const t = i18n.getFixedT(null, 'today', 'sync');

const NEWS = {
  offline: 'offline.clear',
  failing: 'failing.clear',
  online: 'online.again',
};

// The last failure stands until a sync works, so a returning signal is not yet news.
const linkAfter = (link, state) => {
  if (!selectIsOnline(state)) return 'offline';
  if (!selectSyncError(state)) return 'online';
  return link === 'online' ? 'failing' : link;
};

/** The service that says when the office is lost or found again, or refuses something. */
export const announceSync = ({ getState, subscribe }, { announce }) => {
  let link = 'online';
  let refused = 0;

  return subscribe(() => {
    const before = { link, refused };
    link = linkAfter(link, getState());
    ({ refused } = selectPendingCounts(getState()));
    if (link !== before.link) announce(t(NEWS[link]));
    if (refused > before.refused)
      announce(t('refused.news', { count: refused }));
  });
};
