import { randomUUID } from 'node:crypto';
import { putDraft } from '../../src/store/drafts';
import { keepMedia } from '../../src/store/media';
import { dismissTicketNotice } from '../../src/store/notices';
import { selectPendingCounts } from '../../src/store/outbox';
import { readPoints } from '../../src/store/points';
import {
  selectRecord,
  selectRecords,
  selectTicketRecords,
} from '../../src/store/records';
import { answerStatus, daysLater, loseReply, timeOut } from '../support/faults';
import { withPhone } from '../support/withPhone';
import * as work from '../support/work';

const { idsOf, receiveTicket, signOffWithPhotos, submit } = work;
const world = withPhone();
const DAY_MS = 24 * 60 * 60 * 1000;

const pending = () => world.phone.select(selectPendingCounts);

/** From now on the server's pulls say that it is this many days later. */
const passDays = async days => {
  world.server.fail('/sync', daysLater(days));
  await world.phone.sync();
};

const wholeJob = async (phone, ticket, { photos = 0, notes = 0 }) => [
  work.startTravel(ticket),
  work.arrive(ticket),
  work.startWork(ticket),
  ...Array.from({ length: notes }, () => work.note(ticket)),
  await signOffWithPhotos(phone, ticket, photos),
  work.complete(ticket),
];

test('a week offline drains on a poor link, in order, records ahead of files', async () => {
  const { phone, server } = world;
  const tickets = [];
  while (tickets.length < 50) tickets.push(await server.addTicket());
  await phone.sync();
  await phone.setOnline(false);

  const writes = [];
  for (const [index, ticket] of tickets.entries()) {
    const job = await wholeJob(phone, ticket, { photos: 4, notes: 5 });
    if (index < 5) {
      const form = job.at(-2).record;
      const file = phone.capture('v'.repeat(500_000), 'video/mp4');
      const owner = { ownerType: 'form', ownerId: form.id };
      form.values.video = [await phone.dispatch(keepMedia(file, owner))];
      form.mediaIds = [...form.mediaIds, ...form.values.video];
    }
    await submit(phone, ...job);
    writes.push(...job);
  }
  expect(pending()).toMatchObject({ media: 205, total: 705 });

  let calls = 0;
  const poorLink = (request, send) =>
    ([timeOut, null, loseReply, null, null][calls++ % 5] ?? send)(
      request,
      send,
    );
  server.fail('/sync/push', poorLink, Infinity);
  server.fail('/media', poorLink, Infinity);
  await phone.setOnline(true);
  await phone.advance(DAY_MS);

  expect(pending().total).toBe(0);
  const received = await Promise.all(
    ['statusEvents', 'ticketNotes', 'submissions'].map(name =>
      server.office.list(name),
    ),
  );
  expect(
    idsOf(received.flat().sort((a, b) => a.sequence - b.sequence)),
  ).toEqual(work.recordIdsOf(writes));
  expect(await server.office.list('media')).toHaveLength(205);
  const urls = server.requests.map(({ url }) => url);
  expect(urls.lastIndexOf('/sync/push')).toBeLessThan(urls.indexOf('/media'));
}, 120_000);

describe('clearing the phone', () => {
  test("uploaded media goes after 7 days by the server's clock", async () => {
    const { phone } = world;
    const ticket = await receiveTicket(world);
    await submit(phone, await signOffWithPhotos(phone, ticket, 2));
    phone.clock.jump(30 * DAY_MS);
    await passDays(6);
    expect(phone.disk.files.size).toBe(2);
    await passDays(8);
    expect(phone.disk.files.size).toBe(0);
  });

  test('a closed ticket goes after a year, with its timeline', async () => {
    const { phone } = world;
    const closed = await receiveTicket(world);
    const open = await receiveTicket(world);
    await submit(phone, ...(await wholeJob(phone, closed, {})));
    await passDays(364);
    expect(phone.select(selectRecords, 'tickets')).toHaveLength(2);
    await passDays(366);
    expect(idsOf(phone.select(selectRecords, 'tickets'))).toEqual([open.id]);
    expect(phone.select(selectRecords, 'statusEvents')).toEqual([]);
  });

  test('a submitted journey goes after a year, with its points', async () => {
    const { phone } = world;
    const journey = work.journey({ points: work.routeOf(300) });
    await submit(phone, journey);
    await passDays(366);
    expect(phone.select(selectRecords, 'journeys')).toEqual([]);
    expect(await phone.dispatch(readPoints(journey.record.id))).toEqual([]);
  });

  test('unsent work never goes', async () => {
    const { phone, server } = world;
    const ticket = await receiveTicket(world);
    server.fail('/media', answerStatus(413));
    await submit(
      phone,
      ...(await wholeJob(phone, ticket, { photos: 1 })),
      work.expense({ amountPence: 0 }),
    );
    await passDays(1000);
    await phone.restart();
    expect(pending()).toMatchObject({ refused: 1, media: 1 });
    expect(phone.disk.files.size).toBe(1);
    expect(phone.select(selectRecord, 'tickets', ticket.id)).toBeDefined();
  });

  test('a removed ticket stays readable only while it has a draft', async () => {
    const { phone, server } = world;
    const { id } = await receiveTicket(world);
    const colleague = await server.addEngineer();
    await phone.dispatch(putDraft('form', 'a', { ticketId: id }));
    await server.office.patch('tickets', id, {
      assignedEngineerId: colleague.id,
    });
    await phone.sync();
    await phone.dispatch(dismissTicketNotice(id));
    await passDays(2);
    expect(phone.select(selectRecord, 'tickets', id).removed).toBe(true);
    await phone.dispatch(putDraft('form', 'a', undefined));
    await passDays(3);
    expect(phone.select(selectRecord, 'tickets', id)).toBeUndefined();
  });
});

/** Leave asked for and cancelled, a whole shift, and one whose clock-out is refused. */
const changeOwnRecords = async phone => {
  const leave = { id: 'l', startDate: '2030-06-03', endDate: '2030-06-04' };
  const at = hour => `2024-05-01T${hour}:00:00.000Z`;
  await submit(
    phone,
    { collection: 'leave', record: leave },
    { collection: 'leave', record: { ...leave, status: 'cancelled' } },
    work.timeEntry({ id: 'a', clockIn: at(10) }),
    work.timeEntry({ id: 'a', clockIn: at(10), clockOut: at(12) }),
    work.timeEntry({ id: 'b', clockIn: at(14) }),
    work.timeEntry({ id: 'b', clockIn: at(14), clockOut: at(13) }),
  );
};

describe('after the server is restored from a backup', () => {
  const TABLES = ['companies', 'records', 'feed', 'receipts'];
  let ticket;
  let forgotten;

  beforeEach(async () => {
    const { phone, server } = world;
    const { db } = server.store;
    ticket = await receiveTicket(world);
    const backup = await Promise.all(
      TABLES.map(table => db.selectFrom(table).selectAll().execute()),
    );

    forgotten = await receiveTicket(world);
    const form = await signOffWithPhotos(phone, ticket, 1);
    await submit(phone, work.startTravel(ticket), form);
    await changeOwnRecords(phone);

    for (const [index, table] of TABLES.entries()) {
      await db.deleteFrom(table).execute();
      for (const row of backup[index]) {
        await db.insertInto(table).values(row).execute();
      }
    }
    await db.updateTable('server').set({ epoch: randomUUID() }).execute();
  });

  test('a pull sends the lost writes and files again, and drops what is gone', async () => {
    const { phone, server } = world;
    await phone.sync();
    expect(await server.office.list('submissions')).toHaveLength(1);
    expect(await server.office.list('media')).toHaveLength(1);
    expect(phone.select(selectRecords, 'tickets')).toMatchObject([
      { id: ticket.id, status: 'travelling' },
    ]);
    expect(phone.select(selectRecord, 'tickets', forgotten.id)).toMatchObject({
      removed: true,
    });
  });

  test('records that changed are sent again in order, and a later refusal stays', async () => {
    const { phone, server } = world;
    await phone.sync();
    expect(await server.office.list('leave')).toMatchObject([
      { status: 'cancelled' },
    ]);
    expect(await server.office.list('timeEntries')).toHaveLength(2);
    expect(pending()).toMatchObject({ refused: 1, total: 1 });
  });

  test('an engineer whom it signed out signs in, and neither sent nor unsent work is lost', async () => {
    const { phone, server } = world;
    await server.store.db.deleteFrom('sessions').execute();
    await submit(phone, work.arrive(ticket));
    expect(await server.office.list('statusEvents')).toEqual([]);
    await phone.signIn(server.engineer);
    expect(await server.office.list('statusEvents')).toMatchObject([
      { to: 'travelling', applied: true },
      { to: 'on_site', applied: true },
    ]);
    expect(await server.office.list('media')).toHaveLength(1);
  });

  test('a new step is not judged ahead of the lost one', async () => {
    const { phone } = world;
    await submit(phone, work.arrive(ticket));
    expect(
      phone.select(selectTicketRecords, 'statusEvents', ticket.id),
    ).toMatchObject([
      { to: 'travelling', applied: true },
      { to: 'on_site', applied: true },
    ]);
  });
});
