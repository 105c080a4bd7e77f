import { putDraft, selectDraft } from '../../src/store/drafts';
import { retryUpload, selectMedia } from '../../src/store/media';
import { selectTicketNotices } from '../../src/store/notices';
import {
  selectPendingCounts,
  selectRefusedWrites,
} from '../../src/store/outbox';
import { readPoints } from '../../src/store/points';
import { selectRecords } from '../../src/store/records';
import { selectSessionStatus } from '../../src/store/session/selectors';
import { boot, signOut } from '../../src/store/session/thunks';
import { selectClockSkewMs } from '../../src/store/syncStatus';
import { answerStatus, loseReply, wifiLoginPage } from '../support/faults';
import { startPhone } from '../support/startPhone';
import { withPhone } from '../support/withPhone';
import * as work from '../support/work';

const { expense, idsOf, receiveTicket, signOffWithPhotos, submit } = work;
const world = withPhone();
let phone;
let server;
let office;

beforeEach(() => {
  ({ phone, server } = world);
  ({ office } = server);
});

const pending = () => phone.select(selectPendingCounts).total;
const shown = collection => phone.select(selectRecords, collection);
const reassign = (ticket, { id }) =>
  office.patch('tickets', ticket.id, { assignedEngineerId: id });

test('scenario: Lost reply, stuck queue', async () => {
  server.fail('/sync/push', loseReply);
  server.fail('/sync/push', answerStatus(401));
  await submit(phone, expense());
  await submit(phone, expense(), expense());
  expect(phone.select(selectSessionStatus)).toBe('signedOut');

  await phone.signIn(server.engineer);
  expect(await office.list('expenses')).toHaveLength(3);
  expect(pending()).toBe(0);
});

test('scenario: Duplicates', async () => {
  const form = await signOffWithPhotos(phone, await receiveTicket(world), 2);
  server.fail('/media', loseReply);
  await Promise.all([submit(phone, form), submit(phone, form)]);
  const retry = () => phone.dispatch(retryUpload(form.record.mediaIds[0]));
  await Promise.all([retry(), retry(), retry()]);
  await phone.settle();
  expect(await office.list('submissions')).toHaveLength(1);
  expect(await office.list('media')).toHaveLength(2);
  expect(pending()).toBe(0);
});

test('scenario: Dropped on error', async () => {
  const form = await signOffWithPhotos(phone, await receiveTicket(world), 2);
  server.fail('/sync/push', answerStatus(500));
  server.fail('/sync/push', wifiLoginPage);
  await submit(phone, form);
  await phone.advance(5000);
  expect(pending()).toBe(3);
  expect(phone.disk.files.size).toBe(2);
  await phone.advance(30_000);
  expect(pending()).toBe(0);
});

test('scenario: One write blocks all', async () => {
  const clockOut = work.timeEntry({ clockOut: new Date().toISOString() });
  await submit(phone, expense({ amountPence: 2500 }), clockOut);
  expect(await office.list('timeEntries')).toHaveLength(1);
  expect(phone.select(selectRefusedWrites)).toMatchObject([
    { problem: { message: 'Receipt required over £10' } },
  ]);
});

test('scenario: Acknowledged, not stored', async () => {
  const storeFirstOnly = ({ body, ...request }) => {
    const data = JSON.stringify({ ...body, writes: body.writes.slice(0, 1) });
    const { 'Content-Length': length, ...headers } = request.headers;
    return server.adapter({ ...request, headers, data });
  };
  server.fail('/sync/push', storeFirstOnly);
  await submit(phone, expense(), expense());
  expect(await office.list('expenses')).toHaveLength(2);
});

test('scenario: Stale file path', async () => {
  await phone.setOnline(false);
  const receipts = [];
  for (const { record } of [expense(), expense()]) {
    const receiptMediaId = await work.keepPhoto(phone, record.id, 'expense');
    await submit(phone, expense({ ...record, receiptMediaId }));
    receipts.push(phone.select(selectMedia, receiptMediaId));
  }
  const [kept, lost] = receipts;
  expect(kept.localUri).toMatch(/^account-[\w-]+\/[\w-]+\.jpg$/);
  phone.disk.files.delete(lost.localUri);

  await phone.restart();
  await phone.setOnline(true);
  expect(idsOf(await office.list('media'))).toEqual([kept.id]);
  expect(phone.select(selectMedia, lost.id)).toMatchObject({
    uploadState: 'failed',
    problem: { code: 'file_missing' },
  });
});

test('scenario: Store too large', async () => {
  const long = work.journey({ points: work.routeOf(100_000) });
  await phone.setOnline(false);
  await submit(phone, long);

  phone.disk.isUnreadable = true;
  await phone.restart();
  expect(phone.select(selectSessionStatus)).toBe('failed');
  phone.disk.isUnreadable = false;
  await phone.dispatch(boot());
  await phone.setOnline(true);

  const other = await startPhone(server);
  await other.restart();
  const points = await other.dispatch(readPoints(long.record.id));
  expect(points).toHaveLength(100_000);
  expect(other.select(selectRecords, 'journeys')[0].points).toBeUndefined();
});

test('scenario: Cursor saved early', async () => {
  // Enough for one page to need more than one storage call.
  const tickets = Array.from({ length: 950 }, (_, index) =>
    server.ticketFields({ siteAddress: `${index} Mill Lane` }),
  );
  await office.put('tickets', tickets);
  let calls = 0;
  phone.beforeDiskCall = name =>
    name === 'setMany' && ++calls === 2 && phone.kill();
  await phone.sync();
  expect(phone.isAlive()).toBe(false);
  await phone.restart();
  expect(shown('tickets')).toHaveLength(950);
});

test('scenario: Cursor hides old records', async () => {
  const colleague = await server.addEngineer();
  const ticket = await server.addTicket({ assignedEngineerId: colleague.id });
  await office.put('vehicles', [
    { id: 'van', registration: 'YK71 ABC', make: 'Ford', model: 'Transit' },
  ]);
  await office.put('messages', [
    { id: 'm1', threadId: `ticket:${ticket.id}`, body: 'Use the side gate' },
  ]);
  await phone.sync();

  await reassign(ticket, server.engineer);
  await office.patch('engineers', server.engineer.id, { vehicleIds: ['van'] });
  await phone.sync();
  expect(['vehicles', 'tickets', 'messages'].flatMap(shown)).toMatchObject([
    { id: 'van' },
    { id: ticket.id },
    { id: 'm1' },
  ]);
});

test('scenario: Reassigned job lingers', async () => {
  const ticket = await receiveTicket(world);
  const engineer = await server.addEngineer();
  const theirs = await startPhone(server, { engineer });
  await reassign(ticket, engineer);
  await Promise.all([phone.sync(), theirs.sync()]);
  expect(shown('tickets')).toEqual([]);
  expect(idsOf(theirs.select(selectRecords, 'tickets'))).toEqual([ticket.id]);
});

test('scenario: Work on a moved job lost', async () => {
  const fields = [{ key: 'photos', label: 'Photos', type: 'photo' }];
  await office.put('templates', [
    { id: 'risks', name: 'Risks', kind: 'risk_assessment', fields },
  ]);
  const ticket = await receiveTicket(world);
  await phone.setOnline(false);
  await reassign(ticket, await server.addEngineer());
  const photos = [await work.keepPhoto(phone, 'ra-1')];
  const assessment = work.form(ticket, 'risks', { photos }, { id: 'ra-1' });
  await submit(phone, work.startTravel(ticket), assessment);

  await phone.setOnline(true);
  expect(await office.list('submissions')).toMatchObject([{ flags: ['late'] }]);
  expect(idsOf(await office.list('media'))).toEqual(photos);
  expect(phone.select(selectTicketNotices)).toMatchObject([
    { ticketId: ticket.id },
  ]);
});

test('scenario: Sign-out, unsent work', async () => {
  const form = await signOffWithPhotos(phone, await receiveTicket(world), 2);
  await phone.setOnline(false);
  await submit(phone, form, work.timeEntry());
  await phone.dispatch(putDraft('note', 'a', 'Half written'));
  expect(pending()).toBe(4);
  await phone.dispatch(signOut());

  await phone.setOnline(true);
  await phone.signIn(await server.addEngineer());
  expect(pending()).toBe(0);
  expect(phone.select(selectDraft, 'note', 'a')).toBeUndefined();
  expect([...shown('timeEntries'), ...shown('tickets')]).toEqual([]);
  expect(await office.list('timeEntries')).toEqual([]);

  await phone.dispatch(signOut());
  await phone.signIn(server.engineer);
  expect(phone.select(selectDraft, 'note', 'a')).toBe('Half written');
  expect(await office.list('media')).toHaveLength(2);
  expect(await office.list('timeEntries')).toMatchObject([
    { engineerId: server.engineer.id },
  ]);
});

test('scenario: Clock ahead', async () => {
  const twoDays = 2 * 24 * 60 * 60 * 1000;
  const now = () => new Date(phone.clock.now()).toISOString();
  phone.clock.jump(twoDays);
  const { record } = work.timeEntry({ clockIn: now() });
  await submit(phone, work.timeEntry(record));
  expect(phone.select(selectClockSkewMs) / twoDays).toBeCloseTo(1);
  const { flags } = await office.get('timeEntries', record.id);
  expect(flags).toContain('wrong_clock');

  phone.clock.jump(-twoDays);
  const ticket = await server.addTicket();
  const corrected = { id: record.id, clockIn: now(), clockOut: now() };
  await submit(phone, work.timeEntry(corrected));
  expect(idsOf(shown('tickets'))).toEqual([ticket.id]);
  expect(await office.list('timeEntries')).toMatchObject([corrected]);
});
