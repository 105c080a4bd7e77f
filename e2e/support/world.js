import assert from 'node:assert/strict';
import { eventually } from '../../server/test/support/eventually.js';
import { anEngineer, aTicket } from '../../server/test/support/records.js';
import { createCompany } from '../../server/test/support/server.js';
import { launchBrowser } from './browser.js';
import { newPhone } from './phone.js';
import { serve } from './server.js';

/** The real server and a browser. */
export async function startWorld(serverOptions) {
  const server = await serve(serverOptions);
  const browser = await launchBrowser().catch(async error => {
    await server.close();
    throw error;
  });
  const close = () => browser.close().then(server.close);
  return { server, browser, close };
}

/** A new company with one engineer, so that nothing is shared between tests. */
export async function createScene({ server, browser }) {
  const company = await createCompany(server, 'Pennine Engineering');
  const { office } = company;
  const engineer = anEngineer();
  const phones = [];
  let ticketsMade = 0;
  await office.put('engineers', [engineer]);

  const nextTicket = fields =>
    aTicket({
      reference: `T-${1001 + ticketsMade++}`,
      assignedEngineerId: engineer.id,
      ...fields,
    });

  /** Assigns a ticket for now, and gives the server's copy. */
  const addTicket = async fields => {
    const ticket = nextTicket(fields);
    await office.put('tickets', [ticket]);
    return office.get('tickets', ticket.id);
  };

  /** Waits until the office has a record that `matches`, and gives it. */
  const officeSees = (collection, matches = () => true, filters = {}) =>
    eventually(async () => {
      const records = await office.list(collection, filters);
      const record = records.find(matches);
      assert.ok(
        record,
        `No such record in ${collection}: ${JSON.stringify(records)}`,
      );
      return record;
    });

  /** Opens the app and signs in, unless `as` is null. `prepare(phone)` runs before it loads. */
  const openPhone = async ({ as = engineer, prepare, ...options } = {}) => {
    const phone = await newPhone(browser, server.url, options);
    phones.push(phone);
    await prepare?.(phone);
    await phone.open();
    if (as) await phone.signIn(as);
    return phone;
  };

  return {
    server,
    company,
    office,
    engineer,
    phones,
    nextTicket,
    addTicket,
    officeSees,
    openPhone,
  };
}
