import { selectUnsentWrites } from '../../src/store/outbox';
import { selectSyncError } from '../../src/store/syncStatus';
import { answerStatus } from '../support/faults';
import { withPhone } from '../support/withPhone';
import * as work from '../support/work';

const { expense, idsOf, note, officeList, recordIdsOf, submit } = work;
const world = withPhone();
const LONGEST_RETRY_MS = 10 * 60 * 1000;
const FAULTY = 'This breaks the server';
let phone;
let server;

beforeEach(() => {
  ({ phone, server } = world);
  const unlessFaulty = (request, send) =>
    request.payload.includes(FAULTY) ? answerStatus(500)() : send();
  server.fail('/sync/push', unlessFaulty, Infinity);
});

const unsentIds = () => recordIdsOf(phone.select(selectUnsentWrites));
const receivedIds = async name => idsOf(await officeList(server, name));
const pushCount = () =>
  server.requests.filter(({ url }) => url === '/sync/push').length;

test("a write that always gets a 500 holds up only its own ticket's, and is kept", async () => {
  const ticket = await work.receiveTicket(world);
  const notes = [note(ticket), note(ticket, { body: FAULTY }), note(ticket)];
  const others = [expense(), expense()];
  await submit(phone, ...notes, others[0]);
  await submit(phone, others[1]);
  expect(await receivedIds('expenses')).toEqual(recordIdsOf(others));
  expect(unsentIds()).toEqual(recordIdsOf(notes.slice(1)));
  expect(phone.select(selectSyncError)).toBe('server_error');

  server.mend();
  await phone.advance(LONGEST_RETRY_MS);
  expect(await receivedIds('ticketNotes')).toEqual(recordIdsOf(notes));
  expect(phone.select(selectSyncError)).toBeNull();
});

test('any number of such writes let the others through', async () => {
  const faulty = Array.from({ length: 8 }, () => expense({ notes: FAULTY }));
  await submit(phone, ...faulty, expense());
  await phone.advance(LONGEST_RETRY_MS);
  expect(unsentIds()).toEqual(recordIdsOf(faulty));
});

test('the next clock-in waits for a clock-out that gets a 500', async () => {
  const first = work.timeEntry();
  const { id, clockIn } = first.record;
  const end = work.timeEntry({ id, clockIn, clockOut: clockIn, note: FAULTY });
  await submit(phone, first, end, work.timeEntry());
  server.mend();
  await phone.sync();
  expect(unsentIds()).toEqual([]);
});

test.each([
  [500, 25],
  [503, 1],
])(
  'a server that answers only %i is asked at most %i times a try',
  async (status, most) => {
    server.mend();
    server.fail('/sync/push', answerStatus(status), Infinity);
    await submit(phone, ...Array.from({ length: 200 }, () => expense()));
    expect(pushCount()).toBeLessThanOrEqual(most);
    expect(unsentIds()).toHaveLength(200);
  },
);
