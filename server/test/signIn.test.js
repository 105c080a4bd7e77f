import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '#domain/dates';
import { createPasswords } from '../src/auth/passwords.js';
import { setCompanyStatus } from '../src/companies.js';
import { requester, signIn } from './support/clients.js';
import { onEachServer } from './support/databases.js';
import { anEngineer } from './support/records.js';
import { setScene } from './support/scene.js';
import { createCompany, startTestServer } from './support/server.js';

const logIn = (server, { email, password }, headers) =>
  requester(server.url)('POST', '/auth/login', { email, password }, headers);

const pullStatus = async engineer =>
  (await engineer.request('GET', '/sync')).status;

const statusesOf = async replies =>
  (await Promise.all(replies)).map(reply => reply.status).sort();

onEachServer('sign-in', server => {
  test('ignores the case and spacing of the e-mail, and gives no secret but the token', async () => {
    const { id, ann } = await setScene(server);
    const { body } = await logIn(server, {
      ...ann,
      email: `  ${ann.email.toUpperCase()} `,
    });
    assert.deepEqual([body.engineer.id, body.engineer.companyId], ['ann', id]);
    assert.deepEqual(
      [body.company.status, body.company.distanceUnit],
      ['active', 'miles'],
    );
    assert.doesNotMatch(JSON.stringify(body), /password|scrypt/i);
  });

  test('a wrong password, an unknown e-mail and a disabled engineer get the same 401', async () => {
    const { office, ann, bob } = await setScene(server);
    await office.patch('engineers', bob.id, { disabled: true });
    for (const pair of [
      { ...ann, password: 'wrong' },
      { ...ann, email: 'nobody@example.com' },
      bob,
    ]) {
      const { status, body } = await logIn(server, pair);
      assert.deepEqual(
        [status, body.error.message],
        [401, 'Wrong e-mail or password.'],
      );
    }
  });

  test('an e-mail is unique on the server', async () => {
    const { ann } = await setScene(server);
    const { office } = await createCompany(server);
    const { body } = await office.request('PUT', '/office/engineers', [
      anEngineer({ email: ann.email.toUpperCase() }),
    ]);
    assert.equal(body.error.fields[0].field, 'email');
  });

  test('each engineer of one PUT gets their own password', async () => {
    const { office } = await createCompany(server);
    const hired = Array.from({ length: 3 }, (_, index) =>
      anEngineer({ password: `password ${index}` }),
    );
    await office.put('engineers', hired);
    assert.deepEqual(
      await statusesOf(hired.map(each => logIn(server, each))),
      [200, 200, 200],
    );
  });

  test('a changed e-mail signs in, and the old one is free again', async () => {
    const { office, hire, ann } = await setScene(server);
    const { email } = await office.patch('engineers', ann.id, {
      email: `new.${ann.email}`,
    });
    assert.equal((await signIn(server.url, { ...ann, email })).id, 'ann');
    assert.notEqual((await hire({ email: ann.email })).id, 'ann');
  });

  test('a suspended company gets no token, and its old ones work again once it is active', async () => {
    const { id, ann } = await setScene(server);
    await setCompanyStatus(server.store, id, 'suspended');
    const { status, body } = await logIn(server, ann);
    assert.deepEqual(
      [status, body.token, body.company.status],
      [200, null, 'suspended'],
    );
    assert.equal(
      (await ann.request('GET', '/sync')).body.error.code,
      'company_inactive',
    );
    await setCompanyStatus(server.store, id, 'active');
    assert.equal(await pullStatus(ann), 200);
  });

  test('signing out ends that token alone; the office can end them all', async () => {
    const { office, ann, bob } = await setScene(server);
    const tablet = await signIn(server.url, ann);
    await ann.request('POST', '/auth/logout', '', {
      'content-type': 'application/json',
    });
    assert.deepEqual(
      [await pullStatus(ann), await pullStatus(tablet)],
      [401, 200],
    );
    const { body } = await office.request(
      'DELETE',
      '/office/engineers/ann/sessions',
    );
    assert.deepEqual(
      [body.ended, await pullStatus(tablet), await pullStatus(bob)],
      [1, 401, 200],
    );
  });

  test('a password reset ends earlier tokens, and a later PUT does not undo it', async () => {
    const { office, ann } = await setScene(server);
    await office.patch('engineers', ann.id, { password: 'a new password' });
    const { results } = await office.put('engineers', [
      { ...ann, displayName: 'Ann Ashe' },
    ]);
    assert.deepEqual(results, [
      { id: 'ann', outcome: 'unchanged', kept: ['password'] },
    ]);
    assert.deepEqual(
      [await pullStatus(ann), (await logIn(server, ann)).status],
      [401, 401],
    );
    assert.equal(
      (await logIn(server, { ...ann, password: 'a new password' })).status,
      200,
    );
  });

  test('only ten wrong passwords are tried in 15 minutes, even if they come at once', async t => {
    const { ann, bob } = await setScene(server);
    for (const email of [ann.email, `unknown.${ann.email}`]) {
      const guesses = Array.from({ length: 13 }, () =>
        logIn(server, { email, password: 'guess' }),
      );
      assert.deepEqual(await statusesOf(guesses), [
        ...Array(10).fill(401),
        429,
        429,
        429,
      ]);
    }
    const locked = await logIn(server, ann, { 'x-forwarded-for': '192.0.2.7' });
    assert.match(locked.body.error.message, /10 wrong passwords in 15 minutes/);
    assert.equal((await logIn(server, bob)).status, 200);

    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 16 * MINUTE_MS });
    assert.equal((await logIn(server, ann)).status, 200);
  });

  test('tokens, keys and passwords are stored only as hashes', async () => {
    const { officeKey, ann } = await setScene(server);
    const tables = ['companies', 'accounts', 'sessions', 'records'];
    const rows = await Promise.all(
      tables.map(table =>
        server.store.db.selectFrom(table).selectAll().execute(),
      ),
    );
    for (const secret of [officeKey, ann.token, ann.password]) {
      assert.ok(!JSON.stringify(rows).includes(secret));
    }
  });
});

test('behind a proxy, the limit is per address, and only the last hop is believed', async t => {
  const server = await startTestServer({ behindProxy: true });
  t.after(server.close);
  const { ann } = await setScene(server);
  const from = address => ({ 'x-forwarded-for': address });
  for (let guess = 0; guess < 10; guess++) {
    await logIn(
      server,
      { ...ann, password: 'guess' },
      from(`198.51.100.${guess}, 192.0.2.1`),
    );
  }
  assert.equal((await logIn(server, ann, from('192.0.2.1'))).status, 429);
  assert.equal((await logIn(server, ann, from('192.0.2.2'))).status, 200);
});

test('a flood of sign-ins does not stall sync or uploads', async t => {
  const server = await startTestServer({ passwordCost: 2 ** 15 });
  t.after(server.close);
  const ann = await (await createCompany(server)).hire();
  let answered = 0;
  const flood = Array.from({ length: 30 }, () =>
    logIn(server, anEngineer()).then(() => answered++),
  );
  await Promise.race(flood);
  assert.deepEqual(
    await statusesOf([ann.request('GET', '/sync'), ann.upload({})]),
    [200, 200],
  );
  assert.ok(answered < 20, `they waited for ${answered} sign-ins`);
  await Promise.all(flood);
});

test('a sign-in does not wait behind the passwords of a large import', async () => {
  const passwords = createPasswords(16);
  const imported = passwords.hashAll(Array(300).fill('a password'));
  assert.equal(
    await Promise.race([imported, passwords.verify('guess')]),
    false,
  );
  assert.equal(new Set(await imported).size, 300);
});
