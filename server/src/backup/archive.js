// A backup is a gzipped tar of a manifest, each table as JSON lines, and the uploaded files.
import { sql } from 'kysely';

export const MANIFEST = 'manifest.json';
export const FILES_FOLDER = 'files';
export const ROWS_AT_ONCE = 500;

export const tableFile = table => `${table}.jsonl`;

/** The last migration that ran, which says what shape the rows have. */
export async function schemaOf(db) {
  const { rows } =
    await sql`select max(name) as name from kysely_migration`.execute(db);
  return rows[0].name;
}

export const holdsCompanies = async db =>
  Boolean(
    await db.selectFrom('companies').select('id').limit(1).executeTakeFirst(),
  );
