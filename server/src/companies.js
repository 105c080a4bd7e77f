import { randomUUID } from 'node:crypto';
import { STARTER_TEMPLATES } from '#domain/forms/starterTemplates';
import { name as nameSchema } from '#domain/schemas/parts';
import { newOfficeKey, sha256 } from './auth/secrets.js';
import { notFound } from './errors.js';
import { applyRecords } from './office/put.js';
import { applyChanges } from './store/write.js';
import { parse } from './validation.js';

export async function addCompany(store, companyName) {
  const name = parse(nameSchema, companyName.trim(), 'name');
  const [id, officeKey] = [randomUUID(), newOfficeKey()];
  const starters = STARTER_TEMPLATES.map(value => ({ value }));
  await store.db.transaction().execute(async db => {
    await db
      .insertInto('companies')
      .values({
        id,
        name,
        status: 'active',
        officeKeyHash: sha256(officeKey),
        clock: 0,
        sequence: 0,
      })
      .execute();
    await applyChanges(db, id, changes =>
      applyRecords({ changes }, 'templates', starters),
    );
  });
  return { id, officeKey };
}

async function updateCompany(store, id, fields) {
  const company = await store.db
    .updateTable('companies')
    .set(fields)
    .where('id', '=', id)
    .returning(['id', 'name', 'status'])
    .executeTakeFirst();
  if (!company) throw notFound(`company: ${id}`);
  return company;
}

export async function setCompanyStatus(store, id, status) {
  const company = await updateCompany(store, id, { status });
  await store.announce({ companyId: id });
  return company;
}

export async function renewOfficeKey(store, id) {
  const officeKey = newOfficeKey();
  await updateCompany(store, id, { officeKeyHash: sha256(officeKey) });
  return { id, officeKey };
}

export const listCompanies = store =>
  store.db
    .selectFrom('companies')
    .select(['id', 'name', 'status'])
    .orderBy('name')
    .execute();
