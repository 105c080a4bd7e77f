import { putDraft, selectDraft } from '../../src/store/drafts';
import {
  dismissTicketNotice,
  selectTicketNotices,
} from '../../src/store/notices';
import {
  discardWrite,
  retryWrite,
  selectRefusedWrites,
  selectSyncState,
  selectTicketSyncState,
  selectUnsentWrites,
} from '../../src/store/outbox';
import { selectRecord } from '../../src/store/records';
import { save } from '../../src/store/save';
import { answerStatus, conflict, timeOut } from '../support/faults';
import { withPhone } from '../support/withPhone';
import * as work from '../support/work';

const { arrive, note, recordIdsOf, startTravel, submit } = work;
const world = withPhone();
let phone;
let server;
let ticket;

beforeEach(async () => {
  ({ phone, server } = world);
  ticket = await work.receiveTicket(world);
});

const shownStatus = () =>
  phone.select(selectRecord, 'tickets', ticket.id).status;
const officeStatus = async () =>
  (await server.office.get('tickets', ticket.id)).status;
const batches = () =>
  server.requests
    .filter(({ url }) => url === '/sync/push')
    .map(({ body }) => recordIdsOf(body.writes));
const saveAndSettle = async plan => {
  await phone.dispatch(save(plan));
  await phone.settle();
};

describe('a held write', () => {
  const clientId = '0b8f3a52-6c1d-4e8e-9d0a-3f1f6f1c2a77';
  let held;

  beforeEach(async () => {
    held = { ...startTravel(ticket), clientId, held: true };
    await submit(phone, held);
  });

  test("shows at once, and holds back only its ticket's later writes", async () => {
    const [later, other] = [note(ticket), work.expense()];
    await submit(phone, later, other);
    expect(shownStatus()).toBe('travelling');
    expect(phone.select(selectSyncState, 'statusEvents', held.record.id)).toBe(
      'held',
    );
    await saveAndSettle({ release: [clientId] });
    expect(batches()).toEqual([[other.record.id], recordIdsOf([held, later])]);
  });

  test('takes a fix, and never changes once released', async () => {
    const amend = lat => [{ clientId, record: { lat, lng: -1.5 } }];
    await phone.setOnline(false);
    await saveAndSettle({ amend: amend(53.1), release: [clientId] });
    await saveAndSettle({ amend: amend(50), withdraw: [clientId] });
    await phone.setOnline(true);
    expect(await server.office.list('statusEvents')).toMatchObject([
      { lat: 53.1 },
    ]);
  });

  test('can be withdrawn', async () => {
    await saveAndSettle({ withdraw: [clientId] });
    await phone.restart();
    expect(shownStatus()).toBe('assigned');
    expect(batches()).toEqual([]);
  });

  test('is released by a restart', async () => {
    await phone.restart();
    expect(await officeStatus()).toBe('travelling');
  });

  test('goes first with an urgent write of its ticket', async () => {
    const other = work.expense();
    const urgent = { ...note(ticket), urgent: true };
    await submit(phone, other, urgent);
    expect(batches()).toEqual([recordIdsOf([held, urgent]), [other.record.id]]);
  });
});

describe('a refused form', () => {
  let unsigned;

  beforeEach(async () => {
    unsigned = work.signOff(ticket, { signature: undefined });
    const draft = { kind: 'form', id: unsigned.record.id };
    await phone.dispatch(putDraft(draft.kind, draft.id, unsigned.record));
    await submit(
      phone,
      startTravel(ticket),
      arrive(ticket),
      work.startWork(ticket),
      { ...unsigned, draft },
      work.complete(ticket),
      note(ticket),
    );
  });

  const draft = () => phone.select(selectDraft, 'form', unsigned.record.id);
  const refused = () => phone.select(selectRefusedWrites)[0];

  test('reopens with its reason, and only the step after it waits', async () => {
    expect(draft()).toEqual(unsigned.record);
    expect(refused().problem.message).toMatch(/signature/i);
    expect(phone.select(selectUnsentWrites)).toMatchObject([
      { collection: 'submissions', state: 'refused' },
      { collection: 'statusEvents', state: 'pending' },
    ]);
    expect(phone.select(selectTicketSyncState, ticket.id)).toBe('refused');
    expect(await officeStatus()).toBe('in_progress');
    expect(batches()).toHaveLength(1);
  });

  test('goes ahead of that step once it is corrected', async () => {
    await submit(phone, work.signOff(ticket, {}, { id: unsigned.record.id }));
    expect(await officeStatus()).toBe('completed');
    expect(phone.select(selectTicketSyncState, ticket.id)).toBe('synced');
  });

  test('can be discarded, and the step is then judged without it', async () => {
    await phone.dispatch(discardWrite(refused().clientId));
    await phone.settle();
    expect(draft()).toBeUndefined();
    expect(batches()).toHaveLength(2);
    expect(shownStatus()).toBe('in_progress');
  });
});

test('a refused step, taken again, goes after the form that mends it', async () => {
  const steps = [startTravel, arrive, work.startWork, work.complete];
  await submit(phone, ...steps.map(step => step(ticket)));
  expect(phone.select(selectRefusedWrites)).toHaveLength(1);
  await submit(phone, work.signOff(ticket, {}), work.complete(ticket));
  expect(await officeStatus()).toBe('completed');
  expect(phone.select(selectUnsentWrites)).toEqual([]);
});

test('a refusal never touches a newer draft under the same key', async () => {
  const draft = { kind: 'note', id: ticket.id };
  await phone.setOnline(false);
  await phone.dispatch(putDraft('note', ticket.id, 'First'));
  await submit(phone, { ...note(ticket), draft });
  await phone.dispatch(putDraft('note', ticket.id, 'Second'));
  server.fail('/sync/push', answerStatus(413));
  await phone.setOnline(true);
  const [{ clientId }] = phone.select(selectRefusedWrites);
  await phone.dispatch(discardWrite(clientId));
  expect(phone.select(selectDraft, 'note', ticket.id)).toBe('Second');
});

test('a refused write can be sent again as it is', async () => {
  server.fail('/sync/push', answerStatus(413));
  await submit(phone, startTravel(ticket));
  expect(shownStatus()).toBe('assigned');
  const [{ clientId }] = phone.select(selectRefusedWrites);
  await phone.dispatch(retryWrite(clientId));
  await phone.settle();
  expect(await officeStatus()).toBe('travelling');
});

test('on a 409 the server wins', async () => {
  server.fail('/sync/push', conflict);
  await submit(phone, startTravel(ticket));
  expect(shownStatus()).toBe('assigned');
  expect(phone.select(selectUnsentWrites)).toEqual([]);
});

test('"Ticket changed by office" is raised once, and stays until dismissed', async () => {
  const held = { ...arrive(ticket), held: true };
  await server.office.patch('tickets', ticket.id, { status: 'cancelled' });
  server.fail('/sync', timeOut);
  await submit(phone, startTravel(ticket), held);
  expect(shownStatus()).toBe('cancelled');

  await phone.setOnline(false);
  await phone.restart();
  expect(phone.select(selectTicketNotices)).toMatchObject([
    { ticketId: ticket.id, reference: ticket.reference },
  ]);

  await phone.dispatch(dismissTicketNotice(ticket.id));
  await phone.setOnline(true);
  expect(phone.select(selectTicketNotices)).toEqual([]);
  expect(await server.office.list('statusEvents')).toMatchObject([
    { applied: false },
    { applied: false },
  ]);
});
