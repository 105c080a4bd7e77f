import { randomUUID } from 'node:crypto';

/** The tables that a backup holds, each with its primary key. */
export const TABLE_KEYS = {
  companies: ['id'],
  accounts: ['companyId', 'engineerId'],
  sessions: ['tokenHash'],
  records: ['id', 'collection', 'companyId'],
  feed: ['id', 'collection', 'companyId', 'viewer'],
  receipts: ['clientId', 'engineerId', 'companyId'],
};

/** Tells every phone to send again what a restored backup may have missed. */
export const renewEpoch = db =>
  db.updateTable('server').set({ epoch: randomUUID() }).execute();
