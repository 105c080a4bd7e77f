import { inBatches } from '../store/batches.js';
import { EVERYONE } from '../store/collections.js';

export const ACCESS_ENDED = 4401;
const HEARTBEAT_MS = 60_000;

export const sendTo = (socket, type) => socket.send(JSON.stringify({ type }));

const lastChangeFor = (eb, viewer) =>
  eb
    .selectFrom('feed')
    .select('changedAt')
    .whereRef('feed.companyId', '=', 'sessions.companyId')
    .where('viewer', '=', viewer)
    .where('changedAt', '>', 0) // The index is partial on this column.
    .orderBy('changedAt', 'desc')
    .limit(1);

/** When the view last changed, for each token that still has access. */
async function lastChanges(db, tokenHashes) {
  const rows = await inBatches(tokenHashes, batch =>
    db
      .selectFrom('sessions')
      .innerJoin('companies', 'companies.id', 'sessions.companyId')
      .select(eb => [
        'tokenHash',
        lastChangeFor(eb, eb.ref('sessions.engineerId')).as('own'),
        lastChangeFor(eb, EVERYONE).as('shared'),
      ])
      .where('tokenHash', 'in', batch)
      .where('status', '=', 'active'),
  );
  return new Map(
    rows.map(row => [row.tokenHash, Math.max(row.own, row.shared)]),
  );
}

/**
 * This process's open sockets. A notice only says whose to look at: the
 * database decides whether access has ended or the view has changed.
 */
export async function openSockets(store, log) {
  const watchers = new Set();

  async function review(concerned) {
    try {
      const changes = await lastChanges(
        store.reader,
        concerned.map(each => each.tokenHash),
      );
      for (const watcher of concerned) {
        const changedAt = changes.get(watcher.tokenHash);
        if (changedAt === undefined) {
          watcher.socket.close(ACCESS_ENDED, 'Access has ended');
        } else if (changedAt > watcher.clock) {
          watcher.clock = changedAt;
          sendTo(watcher.socket, 'changed');
        }
      }
    } catch (err) {
      log.warn({ err }, 'could not review sockets');
    }
  }

  const onNotice = ({ companyId, viewers }) =>
    review(
      [...watchers].filter(
        ({ company, engineer }) =>
          (!companyId || company.id === companyId) &&
          (!viewers || viewers.includes(engineer.id)),
      ),
    );

  function watch(socket, session) {
    const watcher = { ...session, socket, answered: true };
    watchers.add(watcher);
    socket.on('pong', () => (watcher.answered = true));
    socket.on('close', () => watchers.delete(watcher));
    sendTo(socket, 'ready');
    return review([watcher]);
  }

  // Drops phones that vanished, and makes up for any notice that was lost.
  const heartbeat = setInterval(() => {
    for (const watcher of watchers) {
      if (watcher.answered) watcher.socket.ping();
      else watcher.socket.terminate();
      watcher.answered = false;
    }
    onNotice({});
  }, HEARTBEAT_MS).unref();

  const stopListening = await store.listen(onNotice);

  async function close() {
    clearInterval(heartbeat);
    await stopListening();
  }

  return { watch, close };
}
