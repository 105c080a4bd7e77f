import { openAccount } from '../../sync/account';
import { saveFailed, syncReported } from '../syncStatus';
import { tablesChanged } from '../tables';
import { sessionEnded, sessionOpened } from './slice';

// One feature's fault must not stop sync, or keep the engineer signed in.
const guarded = async task => {
  try {
    return await task();
  } catch (error) {
    console.error(error);
  }
};

/**
 * Stops sync and the services, and empties the store. What is on disk stays.
 * `reason` is signedOut, expired, company_inactive or otherTab.
 */
export const closeSession = reason => (dispatch, getState, deps) => {
  const { account, secrets } = deps;
  if (!account) return undefined;

  const close = async () => {
    const isTakenOver = reason === 'otherTab';
    account.engine.stop();
    if (isTakenOver) account.replica.close();
    for (const started of account.services) {
      await guarded(async () => (await started)?.({ reason }));
    }
    if (!isTakenOver) {
      await account.replica.flush().catch(() => dispatch(saveFailed()));
      await secrets.clear().catch(() => dispatch(saveFailed()));
    }
    await account.replica.close();
    deps.account = null;
    dispatch(
      sessionEnded({
        status: isTakenOver ? 'otherTab' : 'signedOut',
        reason: ['expired', 'company_inactive'].includes(reason)
          ? reason
          : null,
      }),
    );
  };
  account.closing ??= close();
  return account.closing;
};

/** Loads the engineer's data, then starts the services and sync. */
export const openSession =
  (session, folder) => async (dispatch, getState, deps) => {
    const pullListeners = new Set();
    // A request can outlive its session, and must not touch the next one.
    const whileOpen = listener => value => {
      if (deps.account?.pullListeners === pullListeners) listener(value);
    };
    const account = await openAccount({
      session,
      folder,
      device: deps,
      listeners: {
        onChange: whileOpen(tables => dispatch(tablesChanged(tables))),
        report: whileOpen(status => dispatch(syncReported(status))),
        onAccessEnded: whileOpen(reason => dispatch(closeSession(reason))),
        onPulled: whileOpen(pull =>
          pullListeners.forEach(listener => guarded(() => listener(pull))),
        ),
      },
    });

    const { serverUrl, engineer, company } = session;
    deps.account = { ...account, pullListeners, services: [] };
    dispatch(tablesChanged(account.replica.tables()));
    dispatch(sessionOpened({ serverUrl, engineer, company }));

    const store = { dispatch, getState, subscribe: deps.subscribe };
    deps.account.services = deps.services.map(start =>
      guarded(() => start(store, deps)),
    );
    account.engine.start();
  };
