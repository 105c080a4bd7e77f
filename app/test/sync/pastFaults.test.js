import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider } from 'react-redux';
import { AfterHistory } from '../../src/features/shared/FromStorage';
import { selectTicketNotices } from '../../src/store/notices';
import { selectHasPast } from '../../src/store/past';
import { selectCurrentRecords, selectRecords } from '../../src/store/records';
import { selectSyncError } from '../../src/store/syncStatus';
import { ThemeProvider } from '../../src/theme';
import { accountDatabase } from '../support/disk';
import { daysLater, slow } from '../support/faults';
import {
  addPastWork,
  expectWhole,
  JOBS,
  message,
  noteIdsOf,
  sizes,
} from '../support/pastWork';
import { withPhone } from '../support/withPhone';
import { idsOf, note, recordIdsOf, submit } from '../support/work';

const world = withPhone();
let tickets;
let notes;

beforeEach(async () => {
  ({ tickets, notes } = await addPastWork(world.server));
});

const damage = (phone, prefix) => {
  const database = accountDatabase(phone);
  for (const key of database.keys()) {
    if (key.startsWith(prefix)) database.set(key, '[{"id":');
  }
};

test.each(['past:tickets/', 'past:expenses/', 'history/'])(
  'a damaged %s value stops no pull, is fetched again and costs no unsent work',
  async prefix => {
    const { phone, server } = world;
    await phone.sync();
    await phone.setOnline(false);
    notes[1].push(note(tickets[1]));
    await submit(phone, notes[1].at(-1));
    damage(phone, prefix);
    await phone.restart();
    expect(phone.select(selectHasPast)).toBe(true);

    const ticket = await server.addTicket();
    await phone.setOnline(true);
    expect(phone.select(selectSyncError)).toBeNull();
    expect(phone.announced).toContain(`New ticket ${ticket.reference}`);
    await phone.restart();
    await expectWhole(phone, { tickets, notes }, [JOBS + 1, JOBS, JOBS]);
  },
);

test('what the office does while the past is fetched again is news, and the past is not', async () => {
  const { phone, server } = world;
  const open = await server.addTicket();
  await phone.sync();
  damage(phone, 'past:');
  phone.device.notifications.shown.clear();

  const newsPull = slow();
  server.fail('/sync', newsPull);
  const restart = phone.restart();
  await newsPull.reached;
  await server.office.patch('tickets', open.id, { status: 'cancelled' });
  await server.office.put('messages', [
    message({ engineerId: server.engineer.id }),
  ]);
  newsPull.release();
  await restart;

  expect([...phone.device.notifications.shown.values()]).toMatchObject([
    { title: `Ticket ${open.reference} cancelled` },
    { body: 'Thanks' },
  ]);
  expect(phone.select(selectTicketNotices)).toHaveLength(1);
  await expectWhole(phone, { tickets, notes }, [JOBS + 1, JOBS, JOBS + 1]);
});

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
  await expectWhole(phone, { tickets, notes });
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
    await expectWhole(phone, { tickets, notes });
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
    await expectWhole(phone, { tickets, notes });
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
