import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';
import { eventually } from './eventually.js';

const isRaw = body =>
  typeof body === 'string' ||
  body instanceof Uint8Array ||
  body instanceof FormData ||
  body instanceof ReadableStream;

/** `request(method, path, body, headers)` gives `{status, headers, body}`, whatever the status. */
export const requester =
  (url, secret) => async (method, path, body, headers) => {
    const isJson = body !== undefined && !isRaw(body);
    const response = await fetch(url + path, {
      method,
      duplex: 'half',
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(secret && { authorization: `Bearer ${secret}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? JSON.parse(bytes) : bytes,
    };
  };

async function bodyOf(reply, statuses = [200]) {
  const { status, body } = await reply;
  assert.ok(statuses.includes(status), `${status} ${JSON.stringify(body)}`);
  return body;
}

const withQuery = (path, query) =>
  `${path}?${new URLSearchParams(Object.entries(query).filter(([, value]) => value))}`;

/** Every page from `since` on. */
async function pagesOf(request, path, { since, ...filters }) {
  const pages = [];
  do {
    const query = { ...filters, since: pages.at(-1)?.nextSince ?? since };
    pages.push(await bodyOf(request('GET', withQuery(path, query))));
  } while (pages.at(-1).more);
  return pages;
}

/** Each call but `request` gives the body, and throws unless it succeeded. */
export function officeClient(url, officeKey) {
  const request = requester(url, officeKey);
  const pathOf = (collection, id) =>
    `/office/${collection}/${encodeURIComponent(id)}`;
  return {
    request,
    put: (collection, records) =>
      bodyOf(request('PUT', `/office/${collection}`, records)),
    patch: (collection, id, fields) =>
      bodyOf(request('PATCH', pathOf(collection, id), fields)),
    get: (collection, id) => bodyOf(request('GET', pathOf(collection, id))),
    remove: (collection, id) =>
      bodyOf(request('DELETE', pathOf(collection, id))),
    list: async (collection, filters = {}) =>
      (await pagesOf(request, `/office/${collection}`, filters)).flatMap(
        page => page.items,
      ),
  };
}

export const aWrite = (collection, record, clientId = randomUUID()) => ({
  clientId,
  collection,
  record,
});

export function anUpload({
  bytes = 'a photo',
  type = 'image/jpeg',
  ...fields
}) {
  const form = new FormData();
  const named = {
    id: randomUUID(),
    ownerType: 'form',
    ownerId: randomUUID(),
    ...fields,
  };
  for (const [name, value] of Object.entries(named)) form.append(name, value);
  form.append('file', new Blob([bytes], { type }), 'upload');
  return form;
}

/** An open socket. `next(type)` waits for a message; `closed` gives the close code. */
export async function openSocket(url, options) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/push`, options);
  const all = [];
  let seen = 0;
  socket.on('message', data => all.push(JSON.parse(data).type));
  const closed = new Promise(resolve => socket.on('close', resolve));
  await once(socket, 'open');
  const next = type =>
    eventually(() => {
      assert.ok(all.includes(type, seen), `no "${type}" message came`);
      seen = all.indexOf(type, seen) + 1;
    });
  const send = message => socket.send(JSON.stringify(message));
  return { all, next, send, closed, close: () => socket.close() };
}

export function engineerClient(url, token) {
  const request = requester(url, token);

  /** Gives each write's result. */
  async function push(writes, sentAt = new Date().toISOString()) {
    return (
      await bodyOf(
        request('POST', '/sync/push', { sentAt, writes }),
        [200, 409],
      )
    ).results;
  }

  /** Gives the last page, with every page's collections and removals joined. */
  async function pull(since) {
    const pages = await pagesOf(request, '/sync', { since });
    const joined = { ...pages.at(-1), removed: {} };
    for (const name of Object.keys(joined).filter(key =>
      Array.isArray(joined[key]),
    )) {
      joined[name] = pages.flatMap(page => page[name]);
      joined.removed[name] = pages.flatMap(page => page.removed[name] ?? []);
    }
    return joined;
  }

  async function connect() {
    const socket = await openSocket(url, {
      headers: { authorization: `Bearer ${token}` },
    });
    await socket.next('ready');
    return socket;
  }

  return {
    token,
    request,
    push,
    pull,
    connect,
    send: async (collection, record) =>
      (await push([aWrite(collection, record)]))[0],
    upload: fields => request('POST', '/media', anUpload(fields)),
  };
}

/** Signs in, and gives the engineer's client with their `id`, `email` and `password`. */
export async function signIn(url, { email, password }) {
  const { token, engineer } = await bodyOf(
    requester(url)('POST', '/auth/login', { email, password }),
  );
  return { ...engineerClient(url, token), id: engineer.id, email, password };
}
