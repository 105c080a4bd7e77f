import { discardDraft, putDraft } from '../../src/store/drafts';
import { startJourney } from '../../src/store/journeys/thunks';
import {
  dismissTicketNotice,
  selectTicketNotices,
} from '../../src/store/notices';
import {
  selectFormerDetails,
  selectListedTickets,
  selectTicket,
  selectTicketMarks,
} from '../../src/store/tickets/selectors';
import { markChangesRead, markSeen } from '../../src/store/tickets/thunks';
import { startPhone } from '../support/startPhone';
import { withPhone } from '../support/withPhone';
import {
  act,
  idsOf,
  note,
  officeChanges,
  receiveTicket,
  submit,
} from '../support/work';

const world = withPhone();

const onPhone = ({ id }) => world.phone.select(selectTicket, id);
const marksOf = ticket =>
  world.phone.select(selectTicketMarks, onPhone(ticket));
const formerOf = ({ id }) => world.phone.select(selectFormerDetails, id);
const notifications = (phone = world.phone) => [
  ...phone.device.notifications.shown.values(),
];
const noticeIds = () =>
  world.phone.select(selectTicketNotices).map(notice => notice.ticketId);

const open = ({ id }) => act(world.phone, markSeen(id));

test('a new ticket notifies, and is new until it is opened, which the office hears once', async () => {
  const ticket = await receiveTicket(world, { priority: 'urgent' });
  expect(notifications()).toMatchObject([
    {
      title: 'New urgent ticket T-1001',
      data: { route: 'Ticket', params: { ticketId: ticket.id } },
    },
  ]);
  expect(marksOf(ticket).news).toBe('new');

  await Promise.all([open(ticket), open(ticket)]);
  await open(ticket);
  expect(marksOf(ticket).news).toBeUndefined();
  expect(notifications()).toEqual([]);
  expect(await world.server.office.list('ticketNotes')).toMatchObject([
    { kind: 'seen', ticketId: ticket.id },
  ]);
});

test('changes add up from the last look, and outlast a restart', async () => {
  const ticket = await receiveTicket(world);
  await open(ticket);
  await officeChanges(world, ticket, {
    priority: 'high',
    accessNotes: 'Side door',
  });
  expect(notifications()).toMatchObject([
    {
      title: 'Ticket T-1001 changed',
      body: 'Calder Dental: new priority, access notes',
    },
  ]);
  await officeChanges(world, ticket, { priority: 'urgent' });
  await world.phone.restart();

  expect(marksOf(ticket).news).toBe('changed');
  expect(formerOf(ticket).priority).toBe('normal');
  await world.phone.dispatch(markChangesRead(onPhone(ticket)));
  expect(marksOf(ticket).news).toBeUndefined();
});

test('a change that came after the last look is not cleared with it', async () => {
  const ticket = await receiveTicket(world);
  await officeChanges(world, ticket, { priority: 'high' });
  const shown = onPhone(ticket);
  await officeChanges(world, ticket, { priority: 'urgent' });
  await world.phone.dispatch(markChangesRead(shown));
  expect(formerOf(ticket).priority).toBe('high');
});

test('a cancellation raises a notice that stays until it is dismissed', async () => {
  const ticket = await receiveTicket(world);
  await officeChanges(world, ticket, { priority: 'high' });
  await officeChanges(world, ticket, { status: 'cancelled' });
  expect(notifications()).toMatchObject([{ title: 'Ticket T-1001 cancelled' }]);
  expect(formerOf(ticket)).toBeUndefined();

  await world.phone.restart();
  expect(noticeIds()).toEqual([ticket.id]);
  await world.phone.dispatch(dismissTicketNotice(ticket.id));
  await world.phone.restart();
  expect(noticeIds()).toEqual([]);
});

test('a reassigned ticket leaves with a notice, but is listed while it holds a draft', async () => {
  const { phone, server } = world;
  const [plain, drafted] = [
    await receiveTicket(world),
    await receiveTicket(world),
  ];
  await phone.dispatch(putDraft('ticketNote', 'd', { ticketId: drafted.id }));
  await phone.dispatch(startJourney({ type: 'work', ticketId: plain.id }));
  const { id: assignedEngineerId } = await server.addEngineer();
  await officeChanges(world, plain, { assignedEngineerId });
  await officeChanges(world, drafted, { assignedEngineerId });

  expect(noticeIds()).toEqual([plain.id, drafted.id]);
  expect(notifications()[0].title).toBe('Ticket T-1001 reassigned');
  expect(idsOf(phone.select(selectListedTickets))).toEqual([drafted.id]);
  await phone.dispatch(discardDraft('ticketNote', 'd'));
  expect(phone.select(selectListedTickets)).toEqual([]);
});

test('a held ticket is marked until the office reissues it', async () => {
  const ticket = await receiveTicket(world);
  await world.phone.setOnline(false);
  await submit(
    world.phone,
    note(ticket, { kind: 'no_access', ticketStatus: 'assigned' }),
  );
  expect(marksOf(ticket)).toMatchObject({ hold: 'no_access', sync: 'pending' });

  await world.phone.setOnline(true);
  await officeChanges(world, ticket, { status: 'assigned' });
  expect(marksOf(ticket)).toMatchObject({
    hold: undefined,
    news: 'new',
    sync: 'synced',
  });
  expect(notifications()).toMatchObject([{ title: 'Ticket T-1001 reissued' }]);
});

test('a rota comes as one notification, and a first sign-in as none', async () => {
  const { phone, server } = world;
  await server.office.put(
    'tickets',
    Array.from({ length: 30 }, () => server.ticketFields()),
  );
  await phone.sync();
  expect(notifications()).toMatchObject([
    {
      title: 'The office updated 30 tickets',
      body: '30 new',
      data: { route: 'Tickets' },
    },
  ]);

  const second = await startPhone(server);
  expect(notifications(second)).toEqual([]);
  second.kill();
});
