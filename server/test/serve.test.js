import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { officeClient, openSocket, requester } from './support/clients.js';
import {
  installation,
  makeCertificate,
  runCommand,
} from './support/command.js';
import { onEachDatabase } from './support/databases.js';
import { aTicket, SITE } from './support/records.js';
import { idsOf, stepsTo } from './support/scene.js';
import { companyAt } from './support/server.js';

onEachDatabase('company commands', database => {
  test('add, suspend, activate and new-key act on a server that is running', async t => {
    const { run, serve } = await installation(t, database);
    const { url } = await serve();
    const company = JSON.parse(
      (await run('company', 'add', 'Calder Heating', '--json')).stdout,
    );
    const { office, hire } = companyAt(url, company);
    assert.deepEqual(idsOf(await office.list('templates')), [
      'risk-assessment',
      'sign-off',
      'vehicle-check',
    ]);
    const ann = await hire();
    const socket = await ann.connect();

    assert.equal(
      (await run('company', 'suspend', company.id)).stdout,
      'Calder Heating is now suspended.\n',
    );
    assert.equal(await socket.closed, 4401);
    await run('company', 'activate', company.id);
    assert.equal((await ann.pull()).company.status, 'active');

    const { officeKey } = JSON.parse(
      (await run('company', 'new-key', company.id, '--json')).stdout,
    );
    assert.equal((await office.request('GET', '/office/tickets')).status, 401);
    assert.deepEqual(await officeClient(url, officeKey).list('tickets'), []);
    assert.equal(
      (await run('company', 'list')).stdout.split('\n')[1],
      `${company.id}\tactive\tCalder Heating`,
    );
  });
});

test('each mistake gets a plain message and a failing exit code', async t => {
  const { folder, env } = await installation(t);
  const taken = createServer().listen(0, '127.0.0.1').unref();
  await once(taken, 'listening');
  const port = String(taken.address().port);
  const notPem = join(folder, 'not.pem');
  writeFileSync(notPem, 'text');
  const mistakes = [
    [['serve', '--port', port], /Port \d+ is already in use/],
    [['serve', '--port', 'eighty'], /A port is a number/],
    [['serve', '--host', '0.0.0.0'], /without TLS/],
    [
      ['serve'],
      /without TLS/,
      { FIELDJOB_HOST: '0.0.0.0', FIELDJOB_BEHIND_PROXY: 'false' },
    ],
    [['serve', '--tls-cert', notPem], /both --tls-cert and --tls-key/],
    [
      ['serve', '--tls-cert', notPem, '--tls-key', notPem],
      /Cannot use the TLS certificate/,
    ],
    [
      ['serve', '--database-url', `postgres://user:hunter2@/db?host=${folder}`],
      /Cannot open the database/,
    ],
    [['company', 'suspend', 'nobody'], /No such company: nobody/],
    [['company', 'add', ' '], /name must not be empty/],
  ];
  for (const [args, message, variables] of mistakes) {
    const { code, stderr } = await runCommand(args, { ...env, ...variables });
    assert.equal(code, 1, args.join(' '));
    assert.match(stderr, message);
    assert.doesNotMatch(stderr, /\n\s+at |hunter2/);
  }
});

test('serves HTTPS and secure sockets to a client that checks the certificate', async t => {
  const { folder, serve } = await installation(t);
  const ann = await (await serve()).hire();
  const { cert, key } = makeCertificate(folder);
  const { url } = await serve(['--tls-cert', cert], { FIELDJOB_TLS_KEY: key });
  const trusting = {
    ca: readFileSync(cert),
    headers: { authorization: `Bearer ${ann.token}` },
  };

  const [response] = await once(get(`${url}/sync`, trusting), 'response');
  assert.equal((await json(response)).engineer.id, ann.id);
  await (await openSocket(url, trusting)).next('ready');
  await assert.rejects(once(get(`${url}/health`), 'response'), /self-signed/);
  await assert.rejects(fetch(`${url.replace('https', 'http')}/health`));
});

test('logs are JSON with no secrets or positions, and SIGTERM is a clean stop', async t => {
  const { office, officeKey, hire, stop } = await (
    await installation(t)
  ).serve(['--log-level', 'debug']);
  const ann = await hire();
  await office.put('tickets', [
    aTicket({ id: 't', assignedEngineerId: ann.id }),
  ]);
  await ann.push(stepsTo('t', 'on_site'));
  const socket = await ann.connect();
  const { code, stderr } = await stop();
  assert.equal(code, 0);
  assert.notEqual(await socket.closed, 4401);

  const lines = stderr
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  assert.ok(
    lines.some(line => line.route === '/sync/push' && line.status === 200),
  );
  for (const secret of [
    officeKey,
    ann.token,
    ann.password,
    ann.email,
    SITE.lat,
  ]) {
    assert.ok(!stderr.includes(secret));
  }
});

test('serves the browser build compressed, cached by name, and kept to its own origin', async t => {
  const { folder, serve } = await installation(t);
  const web = join(folder, 'web');
  mkdirSync(web);
  writeFileSync(join(web, 'index.html'), '<p>App</p>');
  writeFileSync(join(web, 'app.0123abcd.js'), 'plain');
  writeFileSync(
    join(web, 'app.0123abcd.js.br'),
    brotliCompressSync('compressed'),
  );
  const request = requester((await serve(['--web', web])).url);

  const page = await request('GET', '/');
  assert.deepEqual(
    [String(page.body), page.headers.get('cache-control')],
    ['<p>App</p>', 'no-cache'],
  );
  assert.match(
    page.headers.get('content-security-policy'),
    /default-src 'self' blob: data:; script-src 'self';/,
  );
  const script = await request('GET', '/app.0123abcd.js', undefined, {
    'accept-encoding': 'br',
  });
  assert.equal(String(script.body), 'compressed');
  assert.match(script.headers.get('cache-control'), /immutable/);

  assert.deepEqual((await request('GET', '/health')).body, {
    ok: true,
    demo: false,
  });
  for (const path of ['/demo', '/..%2Ffieldjob.sqlite', '/%00']) {
    const { status, body } = await request('GET', path);
    assert.ok(status >= 400 && status < 500 && body.error.message, path);
  }
});
