import { randomUUID } from 'node:crypto';
import { createApi } from '../../src/api/createApi';
import { createLocalPushChannel } from '../../src/api/pushChannel';
import { createAppStore } from '../../src/store/createAppStore';
import * as features from '../../src/store/features';
import { boot, signIn } from '../../src/store/session/thunks';
import { syncNow } from '../../src/store/syncStatus';
import * as doubles from './deviceDoubles';
import { createDisk, diskAdapters } from './disk';
import { PASSWORD, SERVER_URL } from './fakeServer';
import { createManualClock } from './manualClock';

const forever = () => new Promise(() => {});
const nextTurn = () => new Promise(resolve => setImmediate(resolve));

/** One run of the app on a phone. Once killed, no call to disk or server returns. */
const launch = (phone, server, overrides) => {
  const run = { isAlive: true };
  run.death = new Promise(resolve => {
    run.kill = () => {
      run.isAlive = false;
      resolve();
    };
  });
  const gate = async (name, args) => {
    if (run.isAlive) await phone.beforeDiskCall?.(name, args);
    if (!run.isAlive) await forever();
  };
  const adapter = async config => {
    if (!run.isAlive) await forever();
    if (!phone.device.connection.isOnline()) throw new Error('Network Error');
    return server.adapter(config).finally(() => run.isAlive || forever());
  };
  const fetchFile = async source => {
    const { status, data } = await adapter({ ...source, method: 'get' });
    return { status, bytes: Buffer.from(data) };
  };

  const onDisk = diskAdapters(phone.disk, { gate, fetchFile });
  phone.device = {
    ...onDisk,
    announce: words => phone.announced.push(words),
    clock: phone.clock,
    newId: randomUUID,
    singleTab: { claim: async () => true },
    connection: doubles.connectionDouble(
      phone.device?.connection.isOnline() ?? true,
    ),
    appState: doubles.appStateDouble(),
    location: doubles.locationDouble(),
    permissions: phone.device?.permissions ?? doubles.permissionsDouble(),
    notifications: doubles.notificationsDouble(),
    foregroundService: doubles.foregroundServiceDouble(),
    ...overrides,
  };
  phone.store = createAppStore({
    ...features,
    createApi: settings =>
      createApi({ ...settings, ...onDisk, appVersion: '1.2.3', adapter }),
    createPushChannel: () => (phone.pushChannel = createLocalPushChannel()),
    ...phone.device,
  });
  return run;
};

/**
 * The app's real store and sync code on in-memory adapters, signed in to a fake
 * server and synced. Pass `engineer: null` to stop at Sign-in. Other options
 * replace the store's dependencies: `services`, say, or an adapter.
 */
export const startPhone = async (
  server,
  { engineer = server.engineer, disk = createDisk(), ...overrides } = {},
) => {
  let run;
  const untilKilled = promise => Promise.race([promise, run.death]);

  const phone = {
    disk,
    announced: [],
    clock: createManualClock(),
    isAlive: () => run.isAlive,
    dispatch: action => untilKilled(phone.store.dispatch(action)),
    select: (selector, ...args) => selector(phone.store.getState(), ...args),

    /** Waits for saves, sync and uploads that are under way. */
    async settle() {
      const engineIdle = (dispatch, getState, { account }) =>
        account?.engine.idle();
      let before;
      do {
        before = phone.store.getState();
        await phone.dispatch(engineIdle);
        await nextTurn();
      } while (run.isAlive && before !== phone.store.getState());
    },

    async sync() {
      await phone.dispatch(syncNow());
      await phone.settle();
    },

    advance: ms => phone.clock.advance(ms, phone.settle),

    async setOnline(isOnline) {
      phone.device.connection.setOnline(isOnline);
      await phone.settle();
    },

    async signIn({ email }, password = PASSWORD) {
      const credentials = { serverUrl: SERVER_URL, email, password };
      const failure = await phone.dispatch(signIn(credentials));
      await phone.settle();
      return failure;
    },

    /** A file as the camera would leave it. */
    capture(contents = randomUUID(), mime = 'image/jpeg') {
      const uri = `file:///tmp/${randomUUID()}`;
      disk.files.set(uri, Buffer.from(contents));
      return { uri, mime, bytes: contents.length };
    },

    kill: () => run?.kill(),

    /** Kills the app with no warning, and opens it again. */
    async restart() {
      phone.kill();
      phone.clock.dropTimers();
      run = launch(phone, server, overrides);
      await phone.dispatch(boot());
      await phone.settle();
    },
  };

  await phone.restart();
  if (engineer) await phone.signIn(engineer);
  return phone;
};
