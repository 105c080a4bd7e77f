import { sendable } from './outbox';
import { createPuller } from './puller';
import { createPusher } from './pusher';
import { cursorOf } from './tables';
import { clearExpired } from './tidy';
import { createUploader } from './uploads';
import { createWorker } from './worker';

// Changes arrive by push. This catches them when the socket cannot connect.
const POLL_MS = 5 * 60 * 1000;

/**
 * Keeps one engineer's replica and the server in step. Records and files have
 * a worker each, so that a video never holds up a status event.
 */
export const createEngine = context => {
  const { replica, library, archive, clock, report } = context;
  const { connection, appState, pushChannel, token } = context;
  let isOnline = true;
  let isStopped = false;
  let tidiedOn = null;
  let cancelPoll = () => {};
  let subscriptions = [];

  const pushBatch = createPusher(context);
  const pullPage = createPuller(context);
  const upload = createUploader({
    ...context,
    mayUpload: () => isOnline && !isStopped,
  });

  // Writes go first, also between the pages of a long pull. A server that
  // fails on a push is still asked for its changes.
  const exchange = async () => {
    let pushError;
    const push = async () => {
      while (!isStopped && (await pushBatch()));
    };
    do {
      if (!pushError) await push().catch(error => (pushError = error));
      if (pushError && pushError.code !== 'server_error') break;
    } while (!isStopped && (await pullPage()));
    if (pushError) throw pushError;
  };

  const tidyDaily = async () => {
    const today = cursorOf(replica.tables()).serverTime.slice(0, 10);
    if (today !== tidiedOn) await clearExpired(context);
    tidiedOn = today;
  };

  const transfers = createWorker({
    clock,
    async job() {
      await upload();
      if (isOnline) await library.refreshDocuments();
    },
  });

  const records = createWorker({
    clock,
    onError: ({ code = 'storage' }) => report({ error: code }),
    async job() {
      cancelPoll();
      await exchange();
      if (isStopped) return;
      transfers.run();
      cancelPoll = clock.after(POLL_MS, refresh);
      await tidyDaily();
      await archive.putAwayFinished();
      report({ error: null });
    },
  });

  const refresh = () => {
    if (isOnline) records.run();
  };

  const resume = () => {
    records.forgive();
    pushChannel.wake();
    refresh();
  };

  const onConnection = online => {
    const hasReturned = online && !isOnline;
    isOnline = online;
    report({ online });
    if (hasReturned) resume();
  };

  return {
    start() {
      subscriptions = [
        connection.watch(onConnection),
        appState.watch(active => active && resume()),
        pushChannel.onMessage(refresh),
        pushChannel.onOpen(refresh),
      ];
      pushChannel.register(token);
      // Whatever needs the past asks again, and shows the failure.
      archive.open().catch(() => {});
      refresh();
    },

    /** Sends what a save has just made ready. */
    nudge() {
      if (sendable(replica.tables()).length > 0) refresh();
    },

    syncNow: records.run,
    uploadNow: transfers.run,

    /** Resolves once neither worker has anything in hand. */
    async idle() {
      while (records.idle() || transfers.idle()) {
        await Promise.all([records.idle(), transfers.idle()]);
      }
    },

    stop() {
      isStopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      pushChannel.close();
      records.stop();
      transfers.stop();
      cancelPoll();
    },
  };
};
