import { DAY_MS } from '@fieldjob/domain/dates';
import { isOpenEntry } from '@fieldjob/domain/timeEntries';
import { isOpen, nextStatus } from '@fieldjob/domain/ticketStatus';
import fc from 'fast-check';
import { putDraft } from '../../src/store/drafts';
import { keepMedia } from '../../src/store/media';
import { selectUnsentWrites } from '../../src/store/outbox';
import { selectRecords } from '../../src/store/records';
import { save } from '../../src/store/save';
import { signOut } from '../../src/store/session/thunks';
import { syncNow } from '../../src/store/syncStatus';
import * as faults from '../support/faults';
import * as work from '../support/work';

// An action gets the world, one of its phones, and a number to choose with.

const choose = (items, n) => items[n % items.length];

const onTicket = act => (world, phone, n) => {
  const ticket = choose(phone.select(selectRecords, 'tickets'), n);
  return ticket && act(world, phone, ticket, n);
};

const takeStep = extra => (world, phone, n) => {
  const ticket = choose(
    phone.select(selectRecords, 'tickets').filter(isOpen),
    n,
  );
  const to = ticket && nextStatus(ticket);
  return (
    to &&
    world.save(phone, { ...work.step(ticket, ticket.status, to), ...extra })
  );
};

const endHold = part => async (world, phone) => {
  const held = phone
    .select(selectUnsentWrites)
    .findLast(write => write.state === 'held');
  if (!held) return;
  if (part === 'withdraw') world.promises.delete(held.record.id);
  const { saved } =
    (await phone.dispatch(save({ [part]: [held.clientId] }))) ?? {};
  if (saved && part === 'withdraw') world.withdrawn.add(held.record.id);
};

const submitForm = onTicket(async (world, phone, ticket, n) => {
  const { id } = work.signOff(ticket, {}).record;
  const owner = { ownerType: 'form', ownerId: id };
  const photo = await phone.dispatch(keepMedia(phone.capture(), owner));
  if (!photo) return;
  const unsigned = n % 4 === 0 && { signature: undefined };
  const form = work.signOff(ticket, { photos: [photo], ...unsigned }, { id });
  await phone.dispatch(putDraft('form', id, form.record));
  const write = { ...form, draft: { kind: 'form', id }, urgent: n % 3 === 0 };
  await Promise.all([world.save(phone, write), world.save(phone, write)]);
});

const clockInOrOut = (world, phone) => {
  const open = phone.select(selectRecords, 'timeEntries').find(isOpenEntry);
  const closed = open && {
    id: open.id,
    clockIn: open.clockIn,
    clockOut: new Date().toISOString(),
  };
  return world.save(phone, work.timeEntry(closed));
};

// The office is refused when a phone has closed the ticket first.
const officePatch = fieldsFor => (world, phone, n) =>
  world.server.office
    .patch('tickets', choose(world.ticketIds, n), fieldsFor(world, n))
    .catch(() => {});

const failNext = (world, phone, n) => {
  const arriveLate = (request, send) => {
    world.lateRequests.push(send);
    return faults.timeOut();
  };
  const fault = choose(
    [
      arriveLate,
      faults.timeOut,
      faults.loseReply,
      faults.sendTwice,
      faults.wifiLoginPage,
      ...[401, 409, 413, 429, 500].map(faults.answerStatus),
    ],
    n,
  );
  const url = choose(['/sync/push', '/sync', '/media'], Math.floor(n / 10));
  world.server.fail(url, fault);
};

const killSoon = (world, phone, n) => {
  let callsLeft = n % 8;
  phone.beforeDiskCall = () => callsLeft-- === 0 && phone.kill();
};

/** Holds a reply back while the engineer taps, then lets it through. */
const tapDuringSlowReply = async (world, phone, n) => {
  const reply = faults.slow();
  world.server.fail('/sync', reply);
  await Promise.race([reply.reached, phone.dispatch(syncNow())]);
  await takeStep()(world, phone, n);
  reply.release();
};

/** Sent writes expire, so that finished work is put away. */
const passWeek = (world, phone) => {
  world.server.fail('/sync', faults.daysLater(8));
  return phone.sync();
};

const swapEngineer = async (world, phone, n) => {
  await phone.dispatch(signOut());
  await world.signIn(phone, choose(world.engineers, n));
};

// Each with its weight.
const ACTIONS = {
  step: [6, takeStep()],
  heldStep: [2, takeStep({ held: true })],
  release: [1, endHold('release')],
  withdraw: [1, endHold('withdraw')],
  submitForm: [4, submitForm],
  note: [2, onTicket((world, phone, t) => world.save(phone, work.note(t)))],
  expense: [
    2,
    (world, phone, n) =>
      world.save(
        phone,
        work.expense({
          amountPence: (n % 4) * 100,
          ticketId: choose(phone.select(selectRecords, 'tickets'), n)?.id,
        }),
      ),
  ],
  clockInOrOut: [2, clockInOrOut],
  tapDuringSlowReply: [1, tapDuringSlowReply],

  addTicket: [1, (world, phone, n) => world.addTickets(n, ['assigned'])],
  cancel: [2, officePatch(() => ({ status: 'cancelled' }))],
  reissue: [2, officePatch(() => ({ status: 'assigned' }))],
  reassign: [
    2,
    officePatch((world, n) => ({
      assignedEngineerId: choose(world.engineers, Math.floor(n / 10)).id,
    })),
  ],

  failNext: [8, failNext],
  deliverLate: [2, world => world.lateRequests.pop()?.()],
  toggleNetwork: [3, (world, phone, n) => phone.setOnline(n % 3 > 0)],
  killSoon: [3, killSoon],
  restart: [1, (world, phone) => phone.restart()],
  fillDisk: [2, (world, phone, n) => (phone.disk.isFull = n % 3 === 0)],
  jumpClock: [1, (world, phone, n) => phone.clock.jump((n - 500) * DAY_MS)],
  wait: [2, (world, phone, n) => phone.advance(n * 1000)],
  passWeek: [3, passWeek],
  swapEngineer: [2, swapEngineer],
};

export const perform = (world, { name, phone, n }) =>
  ACTIONS[name][1](world, world.phones[phone], n);

export const scriptsFor = phoneCount =>
  fc.array(
    fc.record({
      name: fc.oneof(
        ...Object.entries(ACTIONS).map(([name, [weight]]) => ({
          weight,
          arbitrary: fc.constant(name),
        })),
      ),
      phone: fc.nat(phoneCount - 1),
      n: fc.noBias(fc.nat(999)),
    }),
    { maxLength: 60, size: 'max' },
  );
