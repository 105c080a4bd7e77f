// A backup cannot know what was revoked after it was made, so the store that it
// replaces has the last word on each company that is in both. Any other company
// loses its sessions and its office key.
import { newOfficeKey, sha256 } from '../auth/secrets.js';
import { withOwners } from '../auth/sessions.js';

const ownerKey = (companyId, engineerId) => `${companyId}/${engineerId}`;

async function readAccess(db) {
  const companies = await db.selectFrom('companies').selectAll().execute();
  const sessions = await db.selectFrom('sessions').selectAll().execute();
  const accounts = await withOwners(db, 'accounts')
    .select(['owned.engineerId', 'passwordHash'])
    .execute();
  return {
    companies: new Map(companies.map(row => [row.id, row])),
    tokenHashes: new Set(sessions.map(row => row.tokenHash)),
    accounts: new Map(
      accounts.map(row => [ownerKey(row.companyId, row.engineerId), row]),
    ),
  };
}

/**
 * Reads who has access now. Gives, for each table, a function from a backup's
 * row to the row to store, if any; and `newKeys`, which fills as they are called.
 * `revokeAccess` believes neither store nor backup. `keepAccess` believes the backup.
 */
export async function reviseAccess(db, { revokeAccess, keepAccess }) {
  const { companies, tokenHashes, accounts } = await readAccess(db);
  const newKeys = [];
  const isTrusted = companyId =>
    !revokeAccess && (keepAccess || companies.has(companyId));

  function company(row) {
    const { officeKeyHash, status } = companies.get(row.id) ?? row;
    if (isTrusted(row.id)) return { ...row, officeKeyHash, status };
    const officeKey = newOfficeKey();
    newKeys.push({ id: row.id, name: row.name, officeKey });
    return { ...row, officeKeyHash: sha256(officeKey), status };
  }

  function session(row) {
    const hasEnded =
      companies.has(row.companyId) && !tokenHashes.has(row.tokenHash);
    return isTrusted(row.companyId) && !hasEnded && row;
  }

  function account(row) {
    const { passwordHash } =
      accounts.get(ownerKey(row.companyId, row.engineerId)) ?? row;
    return { ...row, passwordHash };
  }

  function record(row) {
    const present =
      row.collection === 'engineers' &&
      accounts.get(ownerKey(row.companyId, row.id));
    if (!present || !JSON.parse(present.body).disabled) return row;
    const body = JSON.stringify({ ...JSON.parse(row.body), disabled: true });
    return { ...row, body };
  }

  return {
    newKeys,
    revisers: {
      companies: company,
      accounts: account,
      sessions: session,
      records: record,
    },
  };
}
