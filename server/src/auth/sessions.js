import { ApiError, unauthorised } from '../errors.js';
import { prepared } from '../store/prepared.js';
import { bearerOf, newSecret, sha256 } from './secrets.js';

export const companyOf = ({ companyId, name, status }) => ({
  id: companyId,
  name,
  status,
  distanceUnit: 'miles',
});

function assertActive({ status }) {
  if (status === 'active') return;
  throw new ApiError(
    403,
    'company_inactive',
    "Your company's account is not active",
  );
}

/** Rows of `accounts` or `sessions`, with their company and their engineer. */
export const withOwners = (db, table) =>
  db
    .selectFrom(`${table} as owned`)
    .innerJoin('companies', 'companies.id', 'owned.companyId')
    .innerJoin('records', join =>
      join
        .onRef('records.companyId', '=', 'owned.companyId')
        .on('records.collection', '=', 'engineers')
        .onRef('records.id', '=', 'owned.engineerId'),
    )
    .select(['owned.companyId', 'name', 'status', 'body']);

const readSession = prepared((db, tokenHash) =>
  withOwners(db, 'sessions')
    .select([
      'clock',
      eb => eb.selectFrom('server').select('epoch').as('epoch'),
    ])
    .where('tokenHash', '=', tokenHash),
);

/**
 * Who holds a token. The company's clock is read here, before anything else in
 * a request, so that an idle poll is this one query.
 */
export async function findSession(db, token) {
  const askedAt = Date.now();
  const tokenHash = sha256(token);
  const [row] = await readSession(db, tokenHash);
  if (!row) throw unauthorised('You are not signed in. Sign in again.');
  assertActive(row);
  const { clock, epoch, body } = row;
  return {
    askedAt,
    tokenHash,
    clock,
    epoch,
    company: companyOf(row),
    engineer: JSON.parse(body),
  };
}

export async function requireEngineer(request) {
  request.session = await findSession(this.store.reader, bearerOf(request));
}

export async function requireOffice(request) {
  const row = await this.store.reader
    .selectFrom('companies')
    .select(['id as companyId', 'name', 'status', 'clock'])
    .where('officeKeyHash', '=', sha256(bearerOf(request)))
    .executeTakeFirst();
  if (!row) throw unauthorised('The office key is missing or wrong.');
  assertActive(row);
  request.company = companyOf(row);
  request.clock = row.clock;
}

export async function startSession({ db, companyId }, engineerId) {
  const token = newSecret('fjt');
  await db
    .insertInto('sessions')
    .values({
      tokenHash: sha256(token),
      companyId,
      engineerId,
      createdAt: Date.now(),
    })
    .execute();
  return token;
}

/** Ends one of an engineer's sessions or, with no `tokenHash`, all of them. */
export async function endSessions(changes, engineerId, tokenHash) {
  const { numDeletedRows } = await changes.db
    .deleteFrom('sessions')
    .where('companyId', '=', changes.companyId)
    .where('engineerId', '=', engineerId)
    .$if(Boolean(tokenHash), query => query.where('tokenHash', '=', tokenHash))
    .executeTakeFirst();
  changes.affected.add(engineerId);
  return Number(numDeletedRows);
}
