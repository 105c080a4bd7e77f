import { endSessions } from '../auth/sessions.js';
import { normaliseEmail } from '../auth/signIn.js';
import { reject } from '../errors.js';
import { preparedForList, upsertRows } from '../store/batches.js';
import { findRecords } from '../store/records.js';

const UNIQUE_VIOLATION = '23505';

const readAccounts = preparedForList((db, emails) =>
  db.selectFrom('accounts').selectAll().where('email', 'in', emails),
);

export const findAccounts = (db, emails) =>
  readAccounts(db, [...new Set(emails)]);

/** Hashing is slow, so it is done before the company is locked. */
async function prepare(store, companyId, sent, patch) {
  const ids = sent.map(engineer => engineer.id);
  const stored = patch
    ? []
    : await findRecords(store.db, companyId, 'engineers', 'id', ids);
  const keepsPassword = new Set(stored.map(engineer => engineer.id));
  const due = sent.filter(
    ({ id, password }) => password && !keepsPassword.has(id),
  );
  const hashes = await store.passwords.hashAll(due.map(each => each.password));
  return { hashes: new Map(due.map(({ id }, index) => [id, hashes[index]])) };
}

async function load({ changes }, sent) {
  const engineers = [...sent, ...changes.all('engineers')];
  const accounts = await findAccounts(
    changes.db,
    engineers.map(({ email }) => normaliseEmail(email)),
  );
  return {
    accounts,
    holders: new Map(accounts.map(account => [account.email, account])),
  };
}

function resolve({ changes: { companyId }, holders }, sent, stored) {
  const email = normaliseEmail(sent.email);
  const holder = holders.get(email) ?? { companyId, engineerId: sent.id };
  if (holder.companyId !== companyId || holder.engineerId !== sent.id) {
    reject('email', `email: "${email}" already belongs to another engineer`);
  }
  holders.set(email, holder);
  if (!stored && !sent.password)
    reject('password', 'password is required for a new engineer');
  return { ...sent, email, disabled: sent.disabled ?? false };
}

const keep = (sent, stored) => ({
  password: undefined,
  disabled: stored.disabled || sent.disabled,
});

function build({ changes }, { password, ...engineer }, stored) {
  const [had, has] = [stored?.vehicleIds ?? [], engineer.vehicleIds];
  for (const id of had)
    if (!has.includes(id)) changes.hide(engineer.id, 'vehicles', id);
  for (const id of has)
    if (!had.includes(id)) changes.show(engineer.id, 'vehicles', id);
  return {
    authUserId: engineer.id,
    ...engineer,
    pushTokens: stored?.pushTokens ?? [],
  };
}

async function saveAccounts({ db, companyId }, rows) {
  try {
    await upsertRows(
      db,
      'accounts',
      rows.map(row => ({ companyId, ...row })),
    );
  } catch (error) {
    // On PostgreSQL, another company can take an e-mail at the same moment.
    if (error.code !== UNIQUE_VIOLATION) throw error;
    reject('email', 'email: one of these already belongs to another engineer');
  }
}

async function finish({ changes, hashes, accounts, patch }) {
  const own = accounts.filter(
    account => account.companyId === changes.companyId,
  );
  const storedHashes = new Map(
    own.map(row => [row.engineerId, row.passwordHash]),
  );
  const rows = [];
  for (const { id, email, disabled } of changes.all('engineers')) {
    const stored = storedHashes.get(id);
    const passwordHash = patch?.password
      ? hashes.get(id)
      : (stored ?? hashes.get(id));
    rows.push({ engineerId: id, email, passwordHash });
    if (stored && (disabled || passwordHash !== stored))
      await endSessions(changes, id);
  }
  await saveAccounts(changes, rows);
}

export const engineers = { prepare, load, resolve, keep, build, finish };
