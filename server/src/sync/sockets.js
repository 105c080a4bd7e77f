import { preparedForList } from '../store/batches.js';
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
    .limit(eb.lit(1));

const readLastChanges = preparedForList((db, tokenHashes) =>
  db
    .selectFrom('sessions')
    .innerJoin('companies', 'companies.id', 'sessions.companyId')
    .select(eb => [
      'tokenHash',
      lastChangeFor(eb, eb.ref('sessions.engineerId')).as('own'),
      lastChangeFor(eb, EVERYONE).as('shared'),
    ])
    .where('tokenHash', 'in', tokenHashes)
    .where('status', '=', 'active'),
);

/** When the view last changed, for each token that still has access. */
async function lastChanges(db, tokenHashes) {
  const rows = await readLastChanges(db, tokenHashes);
  return new Map(
    rows.map(row => [row.tokenHash, Math.max(row.own, row.shared)]),
  );
}

/** Drops a phone that vanished. Each has its own timer, so the work is spread out. */
function keepHeartbeat(socket, onBeat) {
  let answered = true;
  const timer = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
    onBeat();
  }, HEARTBEAT_MS).unref();
  socket.on('pong', () => (answered = true));
  socket.on('close', () => clearInterval(timer));
}

/**
 * This process's open sockets. A notice only says whose to look at: the
 * database decides whether access has ended or the view has changed.
 */
export async function openSockets(store, log) {
  const watchers = new Map(); // By engineer's id.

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
      (viewers ?? [...watchers.keys()])
        .flatMap(engineerId => watchers.get(engineerId) ?? [])
        .filter(watcher => !companyId || watcher.companyId === companyId),
    );

  function forget(watcher, engineerId) {
    const others = watchers.get(engineerId).filter(each => each !== watcher);
    if (others.length) watchers.set(engineerId, others);
    else watchers.delete(engineerId);
  }

  function watch(socket, { company, engineer: { id }, tokenHash, clock }) {
    const watcher = { companyId: company.id, tokenHash, clock, socket };
    watchers.set(id, [...(watchers.get(id) ?? []), watcher]);
    socket.on('close', () => forget(watcher, id));
    // The review makes up for any notice that was lost.
    keepHeartbeat(socket, () => review([watcher]));
    sendTo(socket, 'ready');
    return review([watcher]);
  }

  return { watch, close: await store.listen(onNotice) };
}
