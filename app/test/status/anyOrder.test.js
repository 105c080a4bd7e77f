import { isOpen, nextStatus, STEPS } from '@fieldjob/domain/ticketStatus';
import fc from 'fast-check';
import { selectActiveJourney } from '../../src/store/journeys/selectors';
import { selectUnsentWrites } from '../../src/store/outbox';
import { selectTicketRecords } from '../../src/store/records';
import { selectIsDrivingTo } from '../../src/store/status/selectors';
import {
  chooseToRecordDrives,
  takeStep,
  undoStep,
} from '../../src/store/status/thunks';
import { reach } from '../support/driving';
import { startFakeServer } from '../support/fakeServer';
import { loseReply } from '../support/faults';
import { startPhone } from '../support/startPhone';
import {
  act,
  officeList,
  receiveTicket,
  signOff,
  submit,
} from '../support/work';
import { addNote, AT_ORIGIN, shown } from './support';

const eventsOn = (phone, ticket) =>
  phone.select(selectTicketRecords, 'statusEvents', ticket.id);

/** Taps twice at once. `tapped` is what the office must end up with, and `lastTap` how many of them Undo takes. */
const doubleTap = async (scene, ticket, choose) => {
  const { phone, tapped } = scene;
  const before = shown(phone, ticket);
  if (before?.status === 'in_progress') await submit(phone, signOff(before));
  const seen = shown(phone, ticket);
  const to = seen && isOpen(seen) && choose(seen);
  if (!to) return;

  const at = new Date(phone.clock.now()).toISOString();
  const results = await Promise.all(
    [1, 2].map(() => act(phone, takeStep(seen, to))),
  );
  expect(results.map(({ saved }) => saved)).toEqual([!seen.removed, false]);
  if (seen.removed) return;

  const steps = STEPS.slice(
    STEPS.indexOf(seen.status) + 1,
    STEPS.indexOf(to) + 1,
  );
  tapped.push(
    ...steps.map(step => ({
      ticketId: ticket.id,
      visit: seen.visit,
      to: step,
      at,
    })),
  );
  scene.lastTap = steps.length;
};

const office = fieldsOf => async (scene, ticket) => {
  const { office: desk } = scene.server;
  const current = await desk.get('tickets', ticket.id);
  if (isOpen(current))
    await desk.patch('tickets', ticket.id, fieldsOf(scene, current));
};

const MOVES = {
  tap: (scene, ticket) => doubleTap(scene, ticket, nextStatus),
  alreadyHere: (scene, ticket) =>
    doubleTap(scene, ticket, seen => seen.status === 'assigned' && 'on_site'),
  async undo({ phone, tapped, lastTap }) {
    const { saved } = await act(phone, undoStep());
    if (saved) tapped.splice(-lastTap);
  },
  pause: ({ phone }, ticket) => addNote(phone, ticket, 'paused'),
  resume: ({ phone }, ticket) => addNote(phone, ticket, 'resumed'),
  fix: ({ phone }, ticket, size) =>
    reach(phone, size * 50, 0, { accuracy: size * 10 }),
  staleFix: ({ phone }) =>
    reach(phone, 0, 0, { accuracy: 1, t: phone.clock.now() - 3_600_000 }),
  denial: ({ phone }) => phone.device.location.emitError('denied'),
  wait: ({ phone }, ticket, size) => phone.advance(size * 1000),
  clockJump: ({ phone }, ticket, size) => phone.clock.jump((size - 8) * 60_000),
  leaveScreen: ({ phone }) =>
    [false, true].forEach(phone.device.appState.setActive),
  restart: ({ phone }) => phone.restart(),
  signal: ({ phone }) => phone.setOnline(!phone.device.connection.isOnline()),
  lostReply: ({ server }) => server.fail('/sync/push', loseReply),
  pull: ({ phone }) => phone.sync(),
  cancel: office(() => ({ status: 'cancelled' })),
  reissue: office(() => ({ status: 'assigned' })),
  reassign: office(({ server, colleague }, { assignedEngineerId }) => ({
    assignedEngineerId:
      assignedEngineerId === colleague.id ? server.engineer.id : colleague.id,
  })),
};

const move = fc.record({
  name: fc.oneof(
    fc.constantFrom('tap', 'tap', 'undo', 'fix'),
    fc.constantFrom(...Object.keys(MOVES)),
  ),
  ticket: fc.nat(1),
  size: fc.integer({ min: 1, max: 16 }),
});

const expectTrueRecord = async ({ server, phone, tapped }, ticket) => {
  const isItsOwn = event => event.ticketId === ticket.id;
  const events = (await officeList(server, 'statusEvents')).filter(isItsOwn);
  // None lost, none doubled, none undone, and in the order tapped.
  expect(events).toMatchObject(tapped.filter(isItsOwn));

  const reached = new Map();
  for (const event of events) {
    expect('lat' in event).toBe(!event.noFixReason);
    expect(event.accuracy).not.toBe(1);
    if (!event.applied) continue;
    expect(event.from).toBe(reached.get(event.visit) ?? 'assigned');
    expect(event.to).toBe(nextStatus({ status: event.from }));
    reached.set(event.visit, event.to);
  }

  const stored = await server.office.get('tickets', ticket.id);
  expect([reached.get(stored.visit) ?? 'assigned', 'cancelled']).toContain(
    stored.status,
  );
  if (stored.assignedEngineerId === server.engineer.id) {
    expect(shown(phone, ticket).status).toBe(stored.status);
    expect(eventsOn(phone, ticket)).toHaveLength(events.length);
  }
};

const play = async (server, moves) => {
  const phone = await startPhone(server);
  const scene = {
    server,
    phone,
    tapped: [],
    colleague: await server.addEngineer('Tom Reid'),
  };
  const tickets = [
    await receiveTicket(scene, AT_ORIGIN),
    await receiveTicket(scene, AT_ORIGIN),
  ];
  await act(phone, chooseToRecordDrives(tickets[0], true));

  for (const { name, ticket, size } of moves) {
    await MOVES[name](scene, tickets[ticket], size);
    await phone.settle();
    const journey = phone.select(selectActiveJourney);
    if (journey)
      expect(phone.select(selectIsDrivingTo, journey.ticketId)).toBe(true);
  }

  server.mend();
  await phone.setOnline(true);
  await phone.advance(15_000);
  await phone.sync();
  phone.kill();
  expect(phone.select(selectUnsentWrites)).toEqual([]);
  for (const ticket of tickets) await expectTrueRecord(scene, ticket);
};

test(
  'any taps, undos, fixes, restarts and office changes leave no illegal, lost or doubled step',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(move, { minLength: 10, maxLength: 50, size: 'max' }),
        async moves => {
          const server = await startFakeServer();
          await play(server, moves).finally(server.close);
        },
      ),
      { seed: 4, numRuns: Number(process.env.FIELDJOB_RUNS ?? 30) },
    ),
  600_000,
);
