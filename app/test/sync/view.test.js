import {
  selectRecord,
  selectRecords,
  selectTicketRecords,
} from '../../src/store/records';
import { save } from '../../src/store/save';
import { onPull } from '../../src/store/syncStatus';
import { slow, timeOut } from '../support/faults';
import { startPhone } from '../support/startPhone';
import { withPhone } from '../support/withPhone';
import * as work from '../support/work';

const { idsOf, note, receiveTicket, startTravel, submit } = work;
const world = withPhone();

test('a status never steps back between the tap and the pull', async () => {
  const { phone, server } = world;
  const ticket = await receiveTicket(world);
  const status = () => phone.select(selectRecord, 'tickets', ticket.id).status;

  // The pull in flight was answered before the tap, and the next one fails.
  await server.office.patch('tickets', ticket.id, { priority: 'high' });
  const stale = slow();
  server.fail('/sync', stale);
  server.fail('/sync', timeOut);
  const syncing = phone.sync();
  await stale.reached;
  await phone.dispatch(save({ writes: [startTravel(ticket)] }));

  const seen = new Set([status()]);
  phone.store.subscribe(() => seen.add(status()));
  stale.release();
  await syncing;
  await phone.advance(5000);
  expect([...seen]).toEqual(['travelling']);
});

test('a timeline is in push order, with unsent records last', async () => {
  const { phone } = world;
  const ticket = await receiveTicket(world);
  const notes = [2003, 2002, 2001, 2000].map(year =>
    note(ticket, { at: `${year}-01-01T00:00:00.000Z` }),
  );
  await submit(phone, ...notes.slice(0, 3));
  await phone.setOnline(false);
  await submit(phone, notes[3]);
  await phone.restart();
  expect(
    idsOf(phone.select(selectTicketRecords, 'ticketNotes', ticket.id)),
  ).toEqual(work.recordIdsOf(notes));
});

test('a write changes no reference but those of its own ticket', async () => {
  const { phone } = world;
  const tapped = await receiveTicket(world);
  const other = await receiveTicket(world);
  await submit(phone, startTravel(other), work.expense());
  const untouched = () => [
    phone.select(selectRecord, 'tickets', other.id),
    phone.select(selectTicketRecords, 'statusEvents', other.id),
    phone.select(selectRecords, 'expenses'),
  ];
  const before = untouched();

  await phone.setOnline(false);
  await submit(phone, startTravel(tapped));
  const list = phone.select(selectRecords, 'tickets');
  await submit(phone, note(tapped));
  expect(phone.select(selectRecords, 'tickets')).toBe(list);
  await phone.setOnline(true);
  untouched().forEach((value, index) => expect(value).toBe(before[index]));
});

test('a message shows as read before the server knows', async () => {
  const { phone, server } = world;
  const { id } = server.engineer;
  await server.office.put('messages', [
    { id: 'm1', threadId: `general:${id}`, body: 'Ring the depot' },
  ]);
  await phone.sync();
  await phone.setOnline(false);
  const read = { collection: 'messageReads', record: { messageId: 'm1' } };
  await submit(phone, read);
  expect(phone.select(selectRecord, 'messages', 'm1').readBy).toContain(id);
  await phone.setOnline(true);
  expect((await server.office.get('messages', 'm1')).readBy).toContain(id);
});

test('a push message pulls at once, and services hear what changed', async () => {
  const { server } = world;
  const heard = [];
  const listen = ({ dispatch }) =>
    dispatch(
      onPull(({ changes, first }) =>
        changes
          .filter(({ collection }) => collection === 'tickets')
          .forEach(({ before, after }) =>
            heard.push([first, before?.priority, after?.priority]),
          ),
      ),
    );
  const ticket = await server.addTicket();
  const phone = await startPhone(server, { services: [listen] });
  const change = async fields => {
    await server.office.patch('tickets', ticket.id, fields);
    phone.pushChannel.emit({ type: 'changed' });
    await phone.settle();
  };
  await change({ priority: 'urgent' });
  await change({ assignedEngineerId: (await server.addEngineer()).id });
  expect(heard).toEqual([
    [true, undefined, 'normal'],
    [false, 'normal', 'urgent'],
    [false, 'urgent', undefined],
  ]);
});

test('with no push, changes still arrive within five minutes', async () => {
  const { phone, server } = world;
  const ticket = await server.addTicket();
  await phone.advance(5 * 60 * 1000);
  expect(idsOf(phone.select(selectRecords, 'tickets'))).toEqual([ticket.id]);
});
