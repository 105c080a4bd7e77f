import { InvalidArgumentError, Option } from 'commander';

const SWITCHED_OFF = /^(0|false|no|off|)$/i;

/** A flag with its variable: `--tls-cert` is also FIELDJOB_TLS_CERT. */
export function option(flags, description) {
  const flag = new Option(flags, description);
  const variable = `FIELDJOB_${flag.name().replaceAll('-', '_').toUpperCase()}`;
  // Commander turns a switch on for any value of its variable, even "false".
  if (flag.isBoolean() && SWITCHED_OFF.test(process.env[variable])) {
    delete process.env[variable];
  }
  return flag.env(variable);
}

function parsePort(text) {
  if (!/^\d+$/.test(text) || Number(text) > 65535) {
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  }
  return Number(text);
}

export const portOption = () =>
  option('--port <n>', 'port to listen on; 0 picks a free one')
    .argParser(parsePort)
    .default(8080);

export const addStoreOptions = command =>
  command
    .addOption(
      option('--data <dir>', 'folder for the database and files').default(
        'data',
      ),
    )
    .addOption(
      option('--database-url <url>', 'keep the records in PostgreSQL instead'),
    );

export async function openStoreFrom({ data, databaseUrl }) {
  const { openStore } = await import('../store/openStore.js');
  return openStore({ dataDir: data, databaseUrl });
}

export async function withStore(options, work) {
  const store = await openStoreFrom(options);
  try {
    return await work(store);
  } finally {
    await store.close();
  }
}
