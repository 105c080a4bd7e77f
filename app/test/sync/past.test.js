import { randomUUID } from 'node:crypto';
import {
  selectThreadMessages,
  selectThreads,
  selectUnreadCount,
} from '../../src/store/messages/selectors';
import { loadPast, selectHasPast } from '../../src/store/past';
import {
  selectCurrentRecords,
  selectRecord,
  selectRecords,
} from '../../src/store/records';
import { accountDatabase } from '../support/disk';
import { daysLater } from '../support/faults';
import {
  addPastWork,
  expectWhole,
  JOBS,
  message,
  sizes,
} from '../support/pastWork';
import { startPhone } from '../support/startPhone';
import { withPhone } from '../support/withPhone';
import { idsOf, note, recordIdsOf, submit } from '../support/work';

const world = withPhone();
let tickets;
let notes;

beforeEach(async () => {
  ({ tickets, notes } = await addPastWork(world.server));
});

test('a first pull puts finished work away, and all of it can be read offline', async () => {
  const phone = await startPhone(world.server);
  await phone.setOnline(false);
  await phone.restart();
  expect(sizes(phone, selectCurrentRecords)).toEqual([0, 0, 0]);
  expect(phone.select(selectRecords, 'ticketNotes')).toEqual([]);
  await expectWhole(phone, { tickets, notes });
  const { record } = notes[0][0];
  expect(phone.select(selectRecord, 'ticketNotes', record.id)).toMatchObject({
    body: record.body,
  });
});

test('current work shows before the past is read', async () => {
  const { phone, server } = world;
  const ticket = await server.addTicket();
  await phone.sync();
  await phone.setOnline(false);
  let goOn;
  const stall = new Promise(resolve => (goOn = resolve));
  phone.beforeDiskCall = (name, [keys]) =>
    name === 'getMany' && keys[0].startsWith('past:') && stall;
  await phone.restart();
  expect(phone.select(selectHasPast)).toBe(false);
  expect(phone.select(selectHasPast, ticket.id)).toBe(true);

  goOn();
  await phone.dispatch(loadPast());
  expect(phone.select(selectHasPast)).toBe(true);
  expect(phone.select(selectRecords, 'tickets')).toHaveLength(JOBS + 1);
});

test('a reopened ticket is current again, with all that belongs to it', async () => {
  const { phone, server } = world;
  const [{ id }] = tickets;
  await phone.sync();
  await server.office.patch('tickets', id, { status: 'assigned' });
  await phone.sync();
  await phone.restart();
  expect(sizes(phone, selectCurrentRecords)).toEqual([1, 1, 1]);
  expect(idsOf(phone.select(selectRecords, 'ticketNotes'))).toEqual(
    recordIdsOf(notes[0]),
  );
  await expectWhole(phone, { tickets, notes });
});

test('a past record takes a new note, and a change by the office', async () => {
  const { phone, server } = world;
  await phone.sync();
  const late = note(tickets[0]);
  notes[0].push(late);
  await phone.setOnline(false);
  await submit(phone, late);
  await expectWhole(phone, { tickets, notes });

  const { id } = (await server.office.list('expenses')).at(-1);
  await server.office.patch('expenses', id, { state: 'approved' });
  await phone.setOnline(true);
  await phone.restart();
  expect(phone.select(selectRecord, 'expenses', id).state).toBe('approved');
  await expectWhole(phone, { tickets, notes });
});

test('a thread joins its past and current messages', async () => {
  const { phone, server } = world;
  await phone.sync();
  const threadId = `ticket:${tickets[0].id}`;
  const news = message({ threadId, body: 'They have rung again' });
  await server.office.put('messages', [news]);
  await phone.sync();
  expect(phone.select(selectUnreadCount)).toBe(1);
  expect(phone.select(selectThreads)).toHaveLength(JOBS);
  expect(phone.select(selectThreads)[0].last).toMatchObject(news);
  expect(phone.select(selectThreadMessages, threadId)).toMatchObject([
    { body: 'Thanks' },
    news,
  ]);
});

test('after a restore, the past is pulled afresh and put away again', async () => {
  const { phone, server } = world;
  const { db } = server.store;
  await phone.sync();
  const { record: lost } = notes[0].pop();
  await db.deleteFrom('feed').where('id', '=', lost.id).execute();
  await db.updateTable('server').set({ epoch: randomUUID() }).execute();
  await phone.sync();
  await expectWhole(phone, { tickets, notes });
  expect(sizes(phone, selectCurrentRecords)).toEqual([0, 0, 0]);
});

test('past tickets go after a year, with their histories and messages', async () => {
  const { phone, server } = world;
  await phone.sync();
  server.fail('/sync', daysLater(366));
  await phone.sync();
  expect(sizes(phone, selectRecords)).toEqual([0, JOBS, 0]);
  expect([...accountDatabase(phone).keys()].join()).not.toMatch(
    /history|ticketNotes/,
  );
});
