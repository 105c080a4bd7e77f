import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR_MS } from '@fieldjob/domain/dates';
import { buildApp } from '../../../server/src/buildApp';
import { addCompany, setCompanyStatus } from '../../../server/src/companies';
import { openStore } from '../../../server/src/store/openStore';

export const SERVER_URL = 'https://fieldjob.test';
export const PASSWORD = 'correct horse battery';

const createOffice = (app, officeKey) => {
  const call = async (method, path, payload, headers) => {
    const reply = await app.inject({
      method,
      url: `/office/${path}`,
      payload,
      headers: { authorization: `Bearer ${officeKey}`, ...headers },
    });
    if (reply.statusCode >= 400) throw new Error(reply.body);
    return reply.body && reply.json();
  };
  const list = async (collection, filters = {}) => {
    const query = new URLSearchParams(filters);
    const page = await call('GET', `${collection}?${query}`);
    if (!page.more) return page.items;
    const rest = await list(collection, { ...filters, since: page.nextSince });
    return [...page.items, ...rest];
  };
  return {
    list,
    get: (collection, id) => call('GET', `${collection}/${id}`),
    put: (collection, records) => call('PUT', collection, records),
    patch: (collection, id, fields) =>
      call('PATCH', `${collection}/${id}`, fields),
    remove: (collection, id) => call('DELETE', `${collection}/${id}`),
    putDocumentFile: (id, text) =>
      call('PUT', `documents/${id}/file`, Buffer.from(text), {
        'content-type': 'application/octet-stream',
      }),
  };
};

const toInjection = async ({ method, url, params = {}, headers, data }) => {
  const given = Object.entries(params).filter(([, value]) => value);
  const injection = {
    method: method.toUpperCase(),
    url: url.replace(SERVER_URL, ''),
    query: Object.fromEntries(given),
    headers: { ...headers },
    payload: data,
  };
  if (!(data instanceof FormData)) return injection;
  const encoded = new Response(data);
  injection.headers['Content-Type'] = encoded.headers.get('content-type');
  return { ...injection, payload: Buffer.from(await encoded.arrayBuffer()) };
};

/**
 * The fake API: the real route handlers on an in-memory database, reached
 * through an axios adapter. It starts with one company and one engineer.
 */
export const startFakeServer = async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'fieldjob-fake-'));
  const store = await openStore({ dataDir, inMemory: true, passwordCost: 2 });
  const app = await buildApp({ store });
  const company = await addCompany(store, 'Pennine Heating');
  const office = createOffice(app, company.officeKey);
  const faults = [];
  let ticketCount = 0;

  const takeFault = ({ url }) => {
    const due = faults.find(each => each.url === url && each.times > 0);
    if (due) due.times -= 1;
    return due?.fault;
  };

  const server = {
    store,
    office,
    /** Every call that a phone has made: `{method, url, headers, body}`. */
    requests: [],

    /** Applies a fault from faults.js to the next `times` calls of a path. */
    fail: (url, fault, times = 1) => faults.push({ url, fault, times }),
    mend: () => faults.splice(0),

    async adapter(config) {
      const injection = await toInjection(config);
      const { payload } = injection;
      const body = typeof payload === 'string' ? JSON.parse(payload) : payload;
      const request = { ...injection, body };
      server.requests.push(request);
      const send = async () => {
        const reply = await app.inject(injection);
        return { status: reply.statusCode, data: reply.body };
      };
      const fault = takeFault(request);
      return {
        headers: {},
        ...(await (fault ? fault(request, send) : send())),
      };
    },

    async addEngineer(displayName = 'Asha Patel') {
      const id = randomUUID();
      const engineer = { id, displayName, email: `${id}@example.com` };
      await office.put('engineers', [{ ...engineer, password: PASSWORD }]);
      return engineer;
    },

    /** A ticket's fields for today, ready for the office to put. */
    ticketFields: fields => ({
      id: randomUUID(),
      reference: `T-${1000 + ++ticketCount}`,
      customerName: 'Calder Dental',
      siteAddress: '14 Mill Lane, Leeds LS1 4AB',
      siteLat: 53.7965,
      siteLng: -1.5478,
      description: 'No hot water in the surgery.',
      priority: 'normal',
      scheduledStart: new Date().toISOString(),
      scheduledEnd: new Date(Date.now() + 2 * HOUR_MS).toISOString(),
      assignedEngineerId: server.engineer.id,
      requiredTemplateIds: ['sign-off'],
      ...fields,
    }),

    async addTicket(fields) {
      const ticket = server.ticketFields(fields);
      await office.put('tickets', [ticket]);
      return office.get('tickets', ticket.id);
    },

    setCompanyStatus: status => setCompanyStatus(store, company.id, status),

    async close() {
      await app.close();
      await store.close();
      await rm(dataDir, { recursive: true });
    },
  };
  server.engineer = await server.addEngineer();
  return server;
};
