import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addCompany } from '../../src/companies.js';
import { startServer } from '../../src/startServer.js';
import { openStore } from '../../src/store/openStore.js';
import { officeClient, signIn } from './clients.js';
import { anEngineer } from './records.js';

const CHEAP_PASSWORDS = 16;

export const makeFolder = () => mkdtemp(join(tmpdir(), 'fieldjob-test-'));

export const removeFolder = folder =>
  rm(folder, { recursive: true, force: true });

/** The real server in this process, on a free port and an empty store. */
export async function startTestServer({
  database,
  passwordCost = CHEAP_PASSWORDS,
  ...options
} = {}) {
  const dataDir = await makeFolder();
  const databaseUrl = await database?.createUrl();
  const store = await openStore({ dataDir, databaseUrl, passwordCost });
  const server = await startServer({ store, ...options });
  const close = () => server.close().then(() => removeFolder(dataDir));
  return { ...server, store, dataDir, databaseUrl, close };
}

/** The office of a company on the server at `url`, with a way to take people on. */
export function companyAt(url, { id, officeKey }) {
  const office = officeClient(url, officeKey);

  /** Adds an engineer, and gives their signed-in client. */
  async function hire(fields) {
    const engineer = anEngineer(fields);
    await office.put('engineers', [engineer]);
    return signIn(url, engineer);
  }

  return { id, officeKey, office, hire };
}

/** A company of its own keeps each test apart on a shared server. */
export async function createCompany(server, name = `Company ${randomUUID()}`) {
  return companyAt(server.url, await addCompany(server.store, name));
}
