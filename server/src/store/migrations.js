import { Migrator } from 'kysely';
import * as firstTables from './migrations/001-first-tables.js';

const MIGRATIONS = { '001-first-tables': firstTables };

export async function migrate(db) {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
