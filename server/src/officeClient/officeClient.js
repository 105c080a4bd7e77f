import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { isLoopback } from '../loopback.js';

const UNTRUSTED_CERTIFICATE = /SELF_SIGNED|UNABLE_TO_(VERIFY|GET_ISSUER)/;

function checkAddress(text) {
  const url = URL.canParse(text) && new URL(text);
  if (!['http:', 'https:'].includes(url.protocol)) {
    throw new Error(
      `"${text}" is not a server's address, as in https://jobs.example.com.`,
    );
  }
  if (
    url.protocol === 'http:' &&
    !isLoopback(url.hostname.replace(/^\[|\]$/g, ''))
  ) {
    throw new Error(
      `Refusing to send the office key to ${url.host} without TLS. Use https.`,
    );
  }
  return url.href.replace(/\/$/, '');
}

function unreachable(address, { cause, message }) {
  const advice = UNTRUSTED_CERTIFICATE.test(cause?.code)
    ? ' To trust your own certificate, set NODE_EXTRA_CA_CERTS to its file.'
    : '';
  return new Error(
    `Cannot reach ${address}: ${cause?.message || cause?.code || message}.${advice}`,
  );
}

async function refusal(address, response) {
  const { error } = await response.json().catch(() => ({}));
  // A command that sends one record has no use for its number.
  const message =
    error?.fields?.[0]?.message ??
    error?.message ??
    `${address} answered ${response.status} ${response.statusText}.`;
  return Object.assign(new Error(message), {
    status: response.status,
    fields: error?.fields,
  });
}

const recordPath = (collection, id) =>
  `${collection}/${encodeURIComponent(id)}`;

/** A client of the office API. A refusal is thrown with the server's message, `status` and `fields`. */
export function createOfficeClient({ url, officeKey }) {
  const address = checkAddress(url);

  async function send(method, path, body, type = 'application/json') {
    const response = await fetch(`${address}/office/${path}`, {
      method,
      body,
      headers: {
        authorization: `Bearer ${officeKey}`,
        ...(body && { 'content-type': type }),
      },
      redirect: 'error',
    }).catch(error => Promise.reject(unreachable(address, error)));
    if (!response.ok) throw await refusal(address, response);
    return response;
  }

  async function call(method, path, body) {
    const response = await send(method, path, body && JSON.stringify(body));
    return response.json().catch(() => {
      throw new Error(`${address} did not answer as a Fieldjob server does.`);
    });
  }

  /** Every record of a collection, a page at a time. One that changes meanwhile comes again. */
  async function* pages(collection, filters = {}) {
    for (let page = { more: true }; page.more;) {
      const query = new URLSearchParams({
        ...filters,
        ...(page.nextSince && { since: page.nextSince }),
      });
      page = await call('GET', `${collection}?${query}`);
      yield page.items;
    }
  }

  /** A Map from each record's id to what `keep` gives for it, leaving out those for which it gives nothing. */
  async function collect(
    collection,
    { filters, keep = record => record } = {},
  ) {
    const kept = new Map();
    const readAhead = Readable.from(pages(collection, filters), {
      highWaterMark: 2,
    });
    for await (const records of readAhead) {
      // Lets the request for the next page leave, so that the server works while we do.
      await setImmediate();
      for (const record of records) {
        const value = keep(record);
        if (value) kept.set(record.id, value);
        else kept.delete(record.id);
      }
    }
    return kept;
  }

  const find = (collection, id) =>
    call('GET', recordPath(collection, id)).catch(error =>
      error.status === 404 ? undefined : Promise.reject(error),
    );

  return {
    pages,
    collect,
    find,
    put: (collection, records, { dryRun = false } = {}) =>
      call('PUT', `${collection}?dryRun=${dryRun}`, records),
    patch: (collection, id, changes) =>
      call('PATCH', recordPath(collection, id), changes),
    remove: (collection, id) => call('DELETE', recordPath(collection, id)),
    endSessions: id =>
      call('DELETE', `${recordPath('engineers', id)}/sessions`),
    upload: ({ id, mime }, bytes) =>
      send('PUT', `${recordPath('documents', id)}/file`, bytes, mime),
    download: async (collection, id, name) =>
      (await send('GET', `${recordPath(collection, id)}/${name}`)).body,
  };
}
