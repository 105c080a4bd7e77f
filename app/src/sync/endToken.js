import { createWorker } from './worker';

/**
 * Has the server end a session's token, trying until it answers. The token is
 * by now in memory alone, so this lasts only as long as the app runs.
 */
export const endToken = ({ api, clock, connection }) => {
  const worker = createWorker({
    clock,
    async job() {
      await api.logout().catch(error => {
        if (error.code !== 'unauthorized') throw error;
      });
      worker.stop();
      stopWatching();
    },
  });
  const stopWatching = connection.watch(online => online && worker.run());
};
