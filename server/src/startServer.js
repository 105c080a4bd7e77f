import { isIPv6 } from 'node:net';
import { buildApp } from './buildApp.js';
import { describeRoutes } from './http/openApi.js';

const SHUTDOWN_GRACE_MS = 5000;

const LISTEN_FAILURES = {
  EADDRINUSE: (host, port) =>
    `Port ${port} is already in use on ${host}. Choose another with --port.`,
  EACCES: (host, port) =>
    `This user may not listen on port ${port}. Choose another with --port.`,
  EADDRNOTAVAIL: host => `${host} is not an address of this machine.`,
};

/** Listens until `close`, which closes the store too. */
export async function startServer({
  host = '127.0.0.1',
  port = 0,
  ...options
}) {
  const app = await buildApp({ ...options, describeRoutes });

  async function close() {
    const cutOff = setTimeout(
      () => app.server.closeAllConnections(),
      SHUTDOWN_GRACE_MS,
    );
    await app.close();
    clearTimeout(cutOff);
    await options.store.close();
  }

  try {
    await app.listen({ host, port });
  } catch (error) {
    await close();
    throw new Error(LISTEN_FAILURES[error.code]?.(host, port) ?? error.message);
  }
  const scheme = options.tls ? 'https' : 'http';
  const name = isIPv6(host) ? `[${host}]` : host;
  return {
    app,
    close,
    url: `${scheme}://${name}:${app.server.address().port}`,
  };
}

/** Lets requests under way finish. A second signal ends the process at once. */
export function closeOnSignal(close) {
  const signals = ['SIGINT', 'SIGTERM'];
  const stop = () => {
    for (const signal of signals) process.off(signal, stop);
    close();
  };
  for (const signal of signals) process.on(signal, stop);
}
