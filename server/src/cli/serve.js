import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { fileURLToPath } from 'node:url';
import { isLoopback } from '../loopback.js';
import {
  addStoreOptions,
  openStoreFrom,
  option,
  portOption,
} from './options.js';

export const WEB_ROOT = fileURLToPath(
  new URL('../../../app/web/dist', import.meta.url),
);

function readTls({ tlsCert, tlsKey }) {
  if (!tlsCert && !tlsKey) return undefined;
  if (!tlsCert || !tlsKey) {
    throw new Error('Give both --tls-cert and --tls-key.');
  }
  try {
    const tls = { cert: readFileSync(tlsCert), key: readFileSync(tlsKey) };
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw new Error(`Cannot use the TLS certificate and key: ${error.message}`);
  }
}

async function serve(options) {
  const { host, port, behindProxy, web, logLevel } = options;
  const tls = readTls(options);
  if (!tls && !behindProxy && !isLoopback(host)) {
    throw new Error(
      `Refusing to serve on ${host} without TLS. Give --tls-cert and --tls-key, or --behind-proxy if a proxy in front provides it.`,
    );
  }
  if (web && !existsSync(web)) {
    throw new Error(`The folder ${web}, given as --web, does not exist.`);
  }
  const { closeOnSignal, startServer } = await import('../startServer.js');
  const server = await startServer({
    store: await openStoreFrom(options),
    webRoot: resolve(web ?? WEB_ROOT),
    host,
    port,
    tls,
    behindProxy,
    logLevel,
  });
  closeOnSignal(server.close);
  console.log(`Listening on ${server.url}`);
}

export function addServeCommand(program) {
  addStoreOptions(program.command('serve'))
    .description('run the API and the browser build of the app')
    .addOption(portOption())
    .addOption(
      option('--host <host>', 'address to listen on').default('127.0.0.1'),
    )
    .addOption(option('--tls-cert <file>', 'PEM certificate chain, for HTTPS'))
    .addOption(option('--tls-key <file>', 'PEM private key, for HTTPS'))
    .addOption(
      option(
        '--behind-proxy',
        'a proxy in front provides TLS and sets X-Forwarded-For',
      ),
    )
    .addOption(option('--web <dir>', 'serve another build of the app'))
    .addOption(
      option('--log-level <level>', 'debug logs every request')
        .choices(['debug', 'info', 'warn', 'error', 'silent'])
        .default('info'),
    )
    .action(serve);
}
