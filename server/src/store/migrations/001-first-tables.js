import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';

// Times are milliseconds since 1970. The SQL suits both databases.
//
// Each index of `records` and `feed` leads with what its queries look up, or is
// partial on it. Were they all to begin with the company, PostgreSQL would take
// the wrong one whenever its statistics are stale, as after an import.
const STATEMENTS = [
  `create table server (epoch text not null)`,

  `create table companies (
    id text primary key,
    name text not null,
    status text not null,
    "officeKeyHash" text not null unique,
    clock bigint not null,
    sequence bigint not null)`,

  `create table accounts (
    "companyId" text not null,
    "engineerId" text not null,
    email text not null unique,
    "passwordHash" text not null,
    primary key ("companyId", "engineerId"))`,

  `create table sessions (
    "tokenHash" text primary key,
    "companyId" text not null,
    "engineerId" text not null,
    "createdAt" bigint not null)`,
  `create index sessions_by_engineer on sessions ("companyId", "engineerId")`,

  `create table "signInFailures" (
    key text primary key,
    count integer not null,
    "expiresAt" bigint not null)`,
  `create index failures_by_expiry on "signInFailures" ("expiresAt")`,

  // Every record is its JSON `body`; the other columns only find it.
  `create table records (
    "companyId" text not null,
    collection text not null,
    id text not null,
    "updatedAt" bigint not null,
    position integer not null,
    "engineerId" text,
    "ticketId" text,
    "siteId" text,
    flagged integer,
    "closedAt" bigint,
    body text not null,
    primary key (id, collection, "companyId"))`,
  `create index records_by_change
    on records ("companyId", collection, "updatedAt")
    where "updatedAt" is not null`,
  ...['engineerId', 'ticketId', 'siteId', 'flagged'].map(
    column => `create index "records_by_${column}"
      on records ("${column}", collection, "companyId", "updatedAt")
      where "${column}" is not null`,
  ),

  // What each engineer sees or once saw, and when that last changed.
  `create table feed (
    "companyId" text not null,
    collection text not null,
    id text not null,
    viewer text not null,
    "changedAt" bigint not null,
    removed integer not null,
    primary key (id, collection, "companyId", viewer))`,
  `create index feed_by_viewer on feed (viewer, "companyId", "changedAt")
    where "changedAt" is not null`,

  // The first outcome of each pushed write.
  `create table receipts (
    "companyId" text not null,
    "engineerId" text not null,
    "clientId" text not null,
    result text not null,
    primary key ("clientId", "engineerId", "companyId"))`,
];

export async function up(db) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  await db.insertInto('server').values({ epoch: randomUUID() }).execute();
}
