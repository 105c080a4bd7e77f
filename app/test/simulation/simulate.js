import { DAY_MS } from '@fieldjob/domain/dates';
import { save } from '../../src/store/save';
import { selectEngineerId } from '../../src/store/session/selectors';
import { signOut } from '../../src/store/session/thunks';
import { startPhone } from '../support/startPhone';
import { idsOf } from '../support/work';
import { perform } from './actions';
import {
  checkAgreement,
  checkOffice,
  checkPrivacy,
  drain,
  readRefusals,
} from './checks';

export const PHONES = 2;
const ENGINEERS = 3;
const LAST_MONTH = new Date(Date.now() - 30 * DAY_MS).toISOString();

const createWorld = async server => {
  const world = {
    server,
    engineers: [],
    phones: [],
    ticketIds: [],
    lateRequests: [],
    /** Who last signed in on each phone, and everyone who ever did. */
    holders: new Map(),
    users: new Map(),
    /** By record id: who wrote it, what the app called saved, what was undone. */
    authors: new Map(),
    promises: new Map(),
    withdrawn: new Set(),

    async save(phone, write) {
      const { record } = write;
      const author = phone.select(selectEngineerId);
      if (author) world.authors.set(record.id, author);
      // A write may replace one that was refused, which the engineer has seen.
      const plan = () => {
        readRefusals(world, phone);
        return { writes: [write] };
      };
      const result = await phone.dispatch(save(plan));
      if (result?.saved) world.promises.set(record.id, record);
    },

    signIn(phone, engineer) {
      world.holders.set(phone, engineer);
      world.users.set(phone, new Set(world.users.get(phone)).add(engineer));
      return phone.signIn(engineer);
    },

    /** One ticket for each status. All are overdue, so closing one finishes it. */
    async addTickets(n, statuses) {
      const assignedEngineerId = world.engineers[n % ENGINEERS].id;
      const tickets = statuses.map(status =>
        server.ticketFields({
          assignedEngineerId,
          siteAddress: `${assignedEngineerId} Road`,
          status,
          scheduledStart: LAST_MONTH,
          scheduledEnd: LAST_MONTH,
        }),
      );
      await server.office.put('tickets', tickets);
      world.ticketIds.push(...idsOf(tickets));
    },
  };

  for (let n = 0; n < ENGINEERS; n++) {
    world.engineers.push(await server.addEngineer());
    await world.addTickets(n, ['assigned', 'completed']);
  }
  for (let n = 0; n < PHONES; n++) {
    const phone = await startPhone(server, {
      engineer: null,
      services: [],
      // So that a short run puts work away.
      volumeSize: n + 1,
    });
    world.phones.push(phone);
    await world.signIn(phone, world.engineers[n]);
  }
  return world;
};

// The engineer opens the app again after a kill, and signs in again after a 401.
const revive = async (world, phone) => {
  await phone.settle();
  while (!phone.isAlive()) await phone.restart();
  if (!phone.select(selectEngineerId)) {
    await world.signIn(phone, world.holders.get(phone));
  }
  while (!phone.isAlive()) await phone.restart();
};

const asEachUser = async (world, act) => {
  for (const [phone, engineers] of world.users) {
    for (const engineer of engineers) {
      await phone.dispatch(signOut());
      expect(await phone.signIn(engineer)).toBeNull();
      await act(world, phone);
    }
  }
};

const endFaults = async ({ server, phones, lateRequests }) => {
  server.mend();
  for (const send of lateRequests) await send();
  for (const phone of phones) {
    phone.beforeDiskCall = null;
    phone.disk.isFull = false;
    await phone.setOnline(true);
    await phone.restart();
  }
};

/** Plays a script on new phones and engineers, then checks every promise. */
export const simulate = async (server, script) => {
  server.mend();
  server.requests.length = 0;
  const world = await createWorld(server);
  try {
    for (const action of script) {
      const phone = world.phones[action.phone];
      await perform(world, action);
      await revive(world, phone);
      checkPrivacy(world, phone);
    }
    await endFaults(world);
    await asEachUser(world, drain);
    await asEachUser(world, checkAgreement);
    for (const { id } of world.engineers) await checkOffice(world, id);
  } finally {
    world.phones.forEach(phone => phone.kill());
  }
};
