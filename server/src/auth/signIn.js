import { sql } from 'kysely';
import { MINUTE_MS } from '#domain/dates';
import { LIMITS } from '#domain/limits';
import { ApiError, unauthorised } from '../errors.js';
import { write } from '../store/write.js';
import { sha256 } from './secrets.js';
import { companyOf, startSession, withOwners } from './sessions.js';

const { wrongPasswords: MAX_FAILURES, wrongPasswordWindowMs: WINDOW_MS } =
  LIMITS;

export const normaliseEmail = email => email.trim().toLowerCase();

const wrongPair = () => unauthorised('Wrong e-mail or password.');

const tooManyFailures = () =>
  new ApiError(
    429,
    'too_many_attempts',
    `Sign-in is limited to ${MAX_FAILURES} wrong passwords in ${WINDOW_MS / MINUTE_MS} minutes. Try again later.`,
  );

async function assertAttemptsLeft(db, key) {
  const failures = await db
    .selectFrom('signInFailures')
    .select('count')
    .where('key', '=', key)
    .where('expiresAt', '>', Date.now())
    .executeTakeFirst();
  if (failures?.count >= MAX_FAILURES) throw tooManyFailures();
}

/** Counted in the database, so that the limit holds across server processes. */
async function countFailure(db, key) {
  const now = Date.now();
  await db.deleteFrom('signInFailures').where('expiresAt', '<=', now).execute();
  const { count } = await db
    .insertInto('signInFailures')
    .values({ key, count: 1, expiresAt: now + WINDOW_MS })
    .onConflict(conflict =>
      conflict
        .column('key')
        .doUpdateSet({ count: sql`"signInFailures".count + 1` }),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  return count;
}

async function findAccount(db, email) {
  const row = await withOwners(db, 'accounts')
    .select('passwordHash')
    .where('email', '=', email)
    .executeTakeFirst();
  const engineer = row && JSON.parse(row.body);
  if (!engineer || engineer.disabled) return undefined;
  return { engineer, company: companyOf(row), passwordHash: row.passwordHash };
}

export async function signIn(store, credentials, address) {
  const email = normaliseEmail(credentials.email);
  const key = sha256(`${address} ${email}`);
  await assertAttemptsLeft(store.db, key);
  const account = await findAccount(store.db, email);
  if (
    !(await store.passwords.verify(credentials.password, account?.passwordHash))
  ) {
    const count = await countFailure(store.db, key);
    throw count > MAX_FAILURES ? tooManyFailures() : wrongPair();
  }
  // Guesses sent all at once passed the first check together.
  await assertAttemptsLeft(store.db, key);

  const { engineer, company, passwordHash } = account;
  if (company.status !== 'active') return { token: null, engineer, company };
  const token = await write(store, company.id, async changes => {
    // The office may have locked the account while the password was checked.
    const current = await findAccount(changes.db, email);
    if (current?.passwordHash !== passwordHash) throw wrongPair();
    return startSession(changes, engineer.id);
  });
  return { token, engineer, company };
}
