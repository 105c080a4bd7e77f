import { fireEvent, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Text } from 'react-native';
import { Provider } from 'react-redux';
import { createApi } from '../../src/api/createApi';
import { AfterHistory } from '../../src/features/shared/FromStorage';
import {
  selectThreadMessages,
  selectThreads,
  selectUnreadCount,
} from '../../src/store/messages/selectors';
import { loadHistory, loadPast, selectHasPast } from '../../src/store/past';
import {
  selectCurrentRecords,
  selectRecord,
  selectRecords,
  selectTicketRecords,
} from '../../src/store/records';
import { selectSyncError } from '../../src/store/syncStatus';
import { ThemeProvider } from '../../src/theme';
import { accountDatabase } from '../support/disk';
import { PASSWORD, SERVER_URL } from '../support/fakeServer';
import { daysLater } from '../support/faults';
import { startPhone } from '../support/startPhone';
import { withPhone } from '../support/withPhone';
import { expense, idsOf, note, recordIdsOf, submit } from '../support/work';

// One volume of each kind, and enough notes that a move takes several transactions.
const JOBS = 100;
const NOTES_PER_JOB = 9;
const LAST_MONTH = new Date(Date.now() - 30 * 24 * 60 * 60 * 1000).toJSON();

const world = withPhone();
let tickets;
let notes;

const pushFromElsewhere = async writes => {
  const { adapter, engineer } = world.server;
  const settings = { serverUrl: SERVER_URL, appVersion: '1.2.3', adapter };
  const { token } = await createApi(settings).login(engineer.email, PASSWORD);
  for (let from = 0; from < writes.length; from += 500) {
    const some = writes.slice(from, from + 500);
    await createApi({ ...settings, token }).push(
      { writes: some.map(write => ({ ...write, clientId: randomUUID() })) },
      0,
    );
  }
};

const message = fields => ({ id: randomUUID(), body: 'Thanks', ...fields });

beforeEach(async () => {
  const { server } = world;
  tickets = Array.from({ length: JOBS }, () =>
    server.ticketFields({
      status: 'completed',
      scheduledStart: LAST_MONTH,
      scheduledEnd: LAST_MONTH,
    }),
  );
  notes = tickets.map(ticket =>
    Array.from({ length: NOTES_PER_JOB }, () => note(ticket)),
  );
  await server.office.put('tickets', tickets);
  await pushFromElsewhere([
    ...notes.flat(),
    ...tickets.flatMap(({ id: ticketId }) => [
      expense({ ticketId }),
      { collection: 'messages', record: message({ ticketId }) },
    ]),
  ]);
});

const sizes = (phone, selector) =>
  ['tickets', 'expenses', 'messages'].map(
    collection => phone.select(selector, collection).length,
  );

const noteIdsOf = async (phone, { id }) => {
  await phone.dispatch(loadHistory(id));
  return idsOf(phone.select(selectTicketRecords, 'ticketNotes', id));
};

const expectWhole = async (phone, counts = [JOBS, JOBS, JOBS]) => {
  expect(sizes(phone, selectRecords)).toEqual(counts);
  for (const [index, ticket] of tickets.entries()) {
    expect(await noteIdsOf(phone, ticket)).toEqual(recordIdsOf(notes[index]));
  }
};

test('a first pull puts finished work away, and all of it can be read offline', async () => {
  const phone = await startPhone(world.server);
  await phone.setOnline(false);
  await phone.restart();
  expect(sizes(phone, selectCurrentRecords)).toEqual([0, 0, 0]);
  expect(phone.select(selectRecords, 'ticketNotes')).toEqual([]);
  await expectWhole(phone);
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

test.each(['past:tickets/', 'past:expenses/', 'history/'])(
  'a damaged %s value stops no pull, is fetched again and costs no unsent work',
  async prefix => {
    const { phone, server } = world;
    await phone.sync();
    await phone.setOnline(false);
    notes[1].push(note(tickets[1]));
    await submit(phone, notes[1].at(-1));
    const database = accountDatabase(phone);
    for (const key of database.keys()) {
      if (key.startsWith(prefix)) database.set(key, '[{"id":');
    }
    await phone.restart();
    expect(phone.select(selectHasPast)).toBe(true);

    const ticket = await server.addTicket();
    await phone.setOnline(true);
    expect(phone.select(selectSyncError)).toBeNull();
    expect(phone.announced).toContain(`New ticket ${ticket.reference}`);
    await phone.restart();
    await expectWhole(phone, [JOBS + 1, JOBS, JOBS]);
  },
);

test('a history that a kill left behind is cleared', async () => {
  const { phone, server } = world;
  const [{ id }] = tickets;
  await phone.sync();
  const database = accountDatabase(phone);
  const history = database.get(`history/${id}`);
  await server.office.patch('tickets', id, { status: 'assigned' });
  await phone.sync();
  database.set(`history/${id}`, history);
  await phone.restart();
  expect(database.has(`history/${id}`)).toBe(false);
  await expectWhole(phone);
});

test('a history that cannot be read says so, and is never shown as empty', async () => {
  const { phone } = world;
  await phone.sync();
  phone.disk.isUnreadable = true;
  render(
    <Provider store={phone.store}>
      <ThemeProvider>
        <AfterHistory ticketId={tickets[0].id}>
          <Text>Timeline</Text>
        </AfterHistory>
      </ThemeProvider>
    </Provider>,
  );
  const retry = await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByText('Timeline')).toBeNull();

  phone.disk.isUnreadable = false;
  fireEvent.press(retry);
  expect(await screen.findByText('Timeline')).toBeOnTheScreen();
});

test('a kill at any write of a move loses nothing and doubles nothing', async () => {
  const { phone, server } = world;
  // A later pull saves all as current, as format 1 did, and only then moves it.
  const database = accountDatabase(phone);
  let unmoved;
  phone.beforeDiskCall = (name, [entries]) => {
    if (name === 'setMany' && `history/${tickets[0].id}` in entries) {
      unmoved ??= new Map([...database, ['format', '1']]);
    }
  };
  await phone.sync();
  await server.office.patch('tickets', tickets[0].id, { priority: 'low' });

  for (let writes = 0, isKilled = true; isKilled; writes++) {
    database.clear();
    unmoved.forEach((value, key) => database.set(key, value));
    let left = writes;
    phone.beforeDiskCall = name =>
      name === 'setMany' && !left-- && phone.kill();
    await phone.restart();
    isKilled = !phone.isAlive();
    phone.beforeDiskCall = null;
    await phone.restart();
    await expectWhole(phone);
    expect(sizes(phone, selectCurrentRecords)).toEqual([0, 0, 0]);
  }
  expect(database.get('format')).toBe('2');
}, 60_000);

describe('when the disk fills part of the way through a move', () => {
  beforeEach(async () => {
    const { phone } = world;
    let hasBegun = false;
    phone.beforeDiskCall = (name, [entries]) => {
      if (name !== 'setMany') return;
      phone.disk.isFull = hasBegun;
      hasBegun ||= `history/${tickets[0].id}` in entries;
    };
    await phone.sync();
    expect(phone.select(selectSyncError)).toBe('storage');
    phone.beforeDiskCall = null;
    phone.disk.isFull = false;
  });

  test('trying again doubles nothing', async () => {
    const { phone } = world;
    await phone.sync();
    await phone.restart();
    await expectWhole(phone);
  });

  test('a ticket that is then reassigned stays gone, and the others whole', async () => {
    const { phone, server } = world;
    const { id: assignedEngineerId } = await server.addEngineer();
    const { id } = tickets.pop();
    await server.office.patch('tickets', id, { assignedEngineerId });
    server.fail('/sync', daysLater(1));
    await phone.sync();
    await phone.restart();
    expect(idsOf(phone.select(selectRecords, 'tickets')).sort()).toEqual(
      idsOf(tickets).sort(),
    );
    expect(await noteIdsOf(phone, tickets[0])).toEqual(recordIdsOf(notes[0]));
  });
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
  await expectWhole(phone);
});

test('a past record takes a new note, and a change by the office', async () => {
  const { phone, server } = world;
  await phone.sync();
  const late = note(tickets[0]);
  notes[0].push(late);
  await phone.setOnline(false);
  await submit(phone, late);
  await expectWhole(phone);

  const { id } = (await server.office.list('expenses')).at(-1);
  await server.office.patch('expenses', id, { state: 'approved' });
  await phone.setOnline(true);
  await phone.restart();
  expect(phone.select(selectRecord, 'expenses', id).state).toBe('approved');
  await expectWhole(phone);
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
  await expectWhole(phone);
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
