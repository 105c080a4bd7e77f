// One fixture is a phone's storage as the first release left it, and the other
// what format 2 adds. Never remake them: every later release must open both.
import { createApi } from '../../src/api/createApi';
import { selectDrafts } from '../../src/store/drafts';
import { selectActiveJourney } from '../../src/store/journeys/selectors';
import { selectLeaveDraft } from '../../src/store/leave/selectors';
import { selectPendingCounts } from '../../src/store/outbox';
import { loadHistory } from '../../src/store/past';
import { readPoints } from '../../src/store/points';
import { selectPreferences } from '../../src/store/preferences';
import { selectRecords, selectTicketRecords } from '../../src/store/records';
import stored from '../fixtures/phone-format-1.json';
import past from '../fixtures/phone-format-2.json';
import { connectionDouble } from '../support/deviceDoubles';
import { createDisk } from '../support/disk';
import { PASSWORD, SERVER_URL } from '../support/fakeServer';
import { startPhone } from '../support/startPhone';
import { withPhone } from '../support/withPhone';

const world = withPhone();

const toMap = (object, convert) =>
  new Map(Object.entries(object).map(([key, value]) => [key, convert(value)]));

/** The stored phone, offline, with a server that knows its engineer and ticket. */
const openStoredPhone = async (server, addedRows) => {
  const { id, displayName, email } = stored.session.engineer;
  await server.office.put('engineers', [
    { id, displayName, email, password: PASSWORD },
  ]);
  await server.addTicket({ id: 'ticket-1', assignedEngineerId: id });
  const api = createApi({
    serverUrl: SERVER_URL,
    appVersion: '1.2.3',
    adapter: server.adapter,
  });
  const { token } = await api.login(email, PASSWORD);
  const databases = {
    ...stored.databases,
    'account-id-1': { ...stored.databases['account-id-1'], ...addedRows },
  };
  const disk = {
    ...createDisk(),
    secret: JSON.stringify({ ...stored.session, token }),
    databases: toMap(databases, rows => toMap(rows, String)),
    files: toMap(stored.files, Buffer.from),
  };
  const connection = connectionDouble(false);
  return startPhone(server, { engineer: null, disk, connection });
};

test("the first release's storage opens whole, and its unsent work is sent", async () => {
  const { office } = world.server;
  const phone = await openStoredPhone(world.server);
  expect(phone.select(selectPreferences).appearance).toBe('dark');
  expect(phone.select(selectRecords, 'tickets')).toMatchObject([
    { status: 'on_site' },
  ]);
  expect(phone.select(selectDrafts, 'form')).toMatchObject([
    { values: { customerName: 'Mr Lee' } },
  ]);
  expect(phone.select(selectLeaveDraft).startDate).toBe('2030-06-03');
  const { id: journeyId } = phone.select(selectActiveJourney);
  expect(await phone.dispatch(readPoints(journeyId))).toHaveLength(3);
  expect(phone.select(selectPendingCounts)).toMatchObject({ total: 9 });

  await phone.setOnline(true);
  expect(phone.select(selectPendingCounts)).toMatchObject({
    refused: 1,
    total: 1,
  });
  expect(await office.get('tickets', 'ticket-1')).toMatchObject({
    status: 'on_site',
  });
  expect((await office.get('journeys', 'id-9')).points).toHaveLength(4);
  expect(await office.list('media')).toHaveLength(1);
});

test("format 2's past opens whole", async () => {
  const phone = await openStoredPhone(world.server, past);
  await phone.dispatch(loadHistory('old-ticket'));
  expect(phone.select(selectRecords, 'tickets')).toHaveLength(2);
  for (const name of ['ticketNotes', 'expenses', 'messages']) {
    expect(phone.select(selectTicketRecords, name, 'old-ticket')).toHaveLength(
      1,
    );
  }
});
