import { randomUUID } from 'node:crypto';

/** The tables that a backup holds. */
export const TABLES = [
  'companies',
  'accounts',
  'sessions',
  'records',
  'feed',
  'receipts',
];

/** Tells every phone to send again what a restored backup may have missed. */
export const renewEpoch = db =>
  db.updateTable('server').set({ epoch: randomUUID() }).execute();
