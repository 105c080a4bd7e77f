import { eventually } from '../../../server/test/support/eventually';
import { parseServerAddress } from '../../src/api/serverAddress';
import { putLocal, selectLocal } from '../../src/store/drafts';
import { selectPendingCounts } from '../../src/store/outbox';
import { selectPreferences, setPreferences } from '../../src/store/preferences';
import { selectRecords } from '../../src/store/records';
import {
  selectEngineer,
  selectSessionStatus,
  selectSignOutReason,
} from '../../src/store/session/selectors';
import {
  boot,
  findDemoSignIn,
  signIn,
  signOut,
} from '../../src/store/session/thunks';
import { PASSWORD, SERVER_URL } from '../support/fakeServer';
import { answerStatus, slow, timeOut, wifiLoginPage } from '../support/faults';
import { startPhone } from '../support/startPhone';
import { withPhone } from '../support/withPhone';
import { expense, idsOf, receiveTicket, submit } from '../support/work';

const world = withPhone();

describe('the server address', () => {
  test.each([
    [' Jobs.Example.com/ ', 'https://jobs.example.com'],
    ['https://example.com:8443/field/', 'https://example.com:8443/field'],
    ['localhost:3000', 'http://localhost:3000'],
    ['http://127.0.0.1:3000', 'http://127.0.0.1:3000'],
    ['http://[::1]:3000', 'http://[::1]:3000'],
  ])('%s is read as %s', (typed, url) => {
    expect(parseServerAddress(typed)).toBe(url);
  });

  test.each([
    ['http://example.com', 'insecure_address'],
    ['http://127.0.0.1.example.com', 'insecure_address'],
    ['http://localhost@example.com', 'invalid_address'],
    ['ftp://example.com', 'invalid_address'],
    ['', 'invalid_address'],
  ])('"%s" is refused as %s', (typed, code) => {
    expect(() => parseServerAddress(typed)).toThrow(code);
  });
});

describe('signing in', () => {
  beforeEach(() => world.phone.dispatch(signOut()));

  test('a wrong password is named', async () => {
    const { phone, server } = world;
    expect(await phone.signIn(server.engineer, 'nope')).toBe('wrong_password');
    expect(phone.select(selectSessionStatus)).toBe('signedOut');
  });

  test.each([
    ['unreachable', timeOut],
    ['not_a_server', wifiLoginPage],
    ['not_a_server', answerStatus(404)],
    ['too_many_attempts', answerStatus(429)],
    ['server_error', answerStatus(503)],
  ])('a failure is named %s', async (code, fault) => {
    world.server.fail('/auth/login', fault);
    expect(await world.phone.signIn(world.server.engineer)).toBe(code);
  });

  test('a suspended company gets no session', async () => {
    const { phone, server } = world;
    await server.setCompanyStatus('suspended');
    expect(await phone.signIn(server.engineer)).toBe('company_inactive');
    expect(phone.disk.secret).toBeNull();
  });

  test('two taps make one request', async () => {
    const { phone, server } = world;
    const { email } = server.engineer;
    const tap = () =>
      phone.dispatch(
        signIn({ serverUrl: SERVER_URL, email, password: PASSWORD }),
      );
    const logins = () => server.requests.filter(r => r.url === '/auth/login');
    const before = logins().length;
    expect(await Promise.all([tap(), tap()])).toEqual([null, null]);
    expect(logins()).toHaveLength(before + 1);
  });

  test('a server that is not the demo offers no demo sign-in', async () => {
    expect(await world.phone.dispatch(findDemoSignIn(SERVER_URL))).toBeNull();
  });
});

test('the token is kept in secure storage alone, and sent with the app version', () => {
  const { phone, server } = world;
  const { token } = JSON.parse(phone.disk.secret);
  const stored = [...phone.disk.databases.values()].flatMap(db => [...db]);
  expect(JSON.stringify([stored, phone.store.getState()])).not.toContain(token);
  expect(server.requests.at(-1).headers).toMatchObject({
    Authorization: `Bearer ${token}`,
    'X-App-Version': '1.2.3',
  });
});

test('a saved session opens offline, with its preferences', async () => {
  const { phone, server } = world;
  const ticket = await receiveTicket(world);
  await phone.dispatch(setPreferences({ appearance: 'dark' }));
  await phone.setOnline(false);
  await phone.restart();
  expect(phone.select(selectEngineer)).toMatchObject(server.engineer);
  expect(idsOf(phone.select(selectRecords, 'tickets'))).toEqual([ticket.id]);
  expect(phone.select(selectPreferences)).toEqual({
    appearance: 'dark',
    serverUrl: SERVER_URL,
    email: server.engineer.email,
  });
});

test('a sign-out made offline ends the token when the server can be reached', async () => {
  const { phone, server } = world;
  const { headers } = server.requests.at(-1);
  const statusOfToken = async () =>
    (await server.adapter({ method: 'get', url: '/sync', headers })).status;
  await phone.setOnline(false);
  await phone.dispatch(signOut());
  expect(phone.disk.secret).toBeNull();

  server.fail('/auth/logout', wifiLoginPage);
  await phone.setOnline(true);
  await phone.signIn(await server.addEngineer());
  expect(await statusOfToken()).toBe(200);
  await eventually(async () => {
    await phone.advance(60_000);
    expect(await statusOfToken()).toBe(401);
  });
  expect(phone.select(selectSessionStatus)).toBe('signedIn');
});

test('a token that outlives a reinstall is wiped', async () => {
  const { phone } = world;
  phone.disk.databases.clear();
  await phone.restart();
  expect(phone.select(selectSessionStatus)).toBe('signedOut');
  expect(phone.disk.secret).toBeNull();
});

test.each([
  ['expired', server => server.fail('/sync', answerStatus(401))],
  ['company_inactive', server => server.setCompanyStatus('suspended')],
])('the server ends a session as %s', async (reason, endAccess) => {
  const { phone, server } = world;
  await receiveTicket(world);
  await endAccess(server);
  await phone.sync();
  expect(phone.select(selectSessionStatus)).toBe('signedOut');
  expect(phone.select(selectSignOutReason)).toBe(reason);
  expect(phone.select(selectRecords, 'tickets')).toEqual([]);
  expect(phone.disk.secret).toBeNull();
});

test('an answer that outlives its session never reaches the next engineer', async () => {
  const { phone, server } = world;
  await server.addTicket();
  const answer = slow();
  server.fail('/sync', answer);
  const syncing = phone.sync();
  await answer.reached;
  await phone.dispatch(signOut());
  await phone.signIn(await server.addEngineer());
  answer.release();
  await syncing;
  expect(phone.select(selectSessionStatus)).toBe('signedIn');
  expect(phone.select(selectRecords, 'tickets')).toEqual([]);
});

test('a service runs for the session, and may save as it stops', async () => {
  const service =
    ({ dispatch }) =>
    ({ reason }) =>
      dispatch(putLocal('service', 'stopped', reason));
  const phone = await startPhone(world.server, { services: [service] });
  await phone.dispatch(signOut());
  await phone.signIn(world.server.engineer);
  expect(phone.select(selectLocal, 'service', 'stopped')).toBe('signedOut');
});

test('a second tab waits, and the first stops saving once it takes over', async () => {
  let holder;
  const singleTab = {
    async claim({ takeOver, onLost }) {
      if (holder && !takeOver) return false;
      await holder?.();
      holder = onLost;
      return true;
    },
  };
  const first = await startPhone(world.server, { singleTab });
  await first.setOnline(false);
  await submit(first, expense());
  const { disk } = first;
  const second = await startPhone(world.server, {
    singleTab,
    disk,
    engineer: null,
  });
  expect(second.select(selectSessionStatus)).toBe('otherTab');

  await second.setOnline(false);
  await second.dispatch(boot({ takeOver: true }));
  expect(first.select(selectSessionStatus)).toBe('otherTab');
  expect(await submit(first, expense())).toMatchObject({ saved: false });
  expect(second.select(selectPendingCounts).total).toBe(1);
});
