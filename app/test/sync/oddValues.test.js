import { text } from '@fieldjob/domain/schemas/parts';
import { editExpense, submitExpense } from '../../src/store/expenses/thunks';
import { submitForm } from '../../src/store/forms/thunks';
import { editReply, sendReply } from '../../src/store/messages/thunks';
import { selectUnsentWrites } from '../../src/store/outbox';
import { begin } from '../forms/support';
import { addNote, tap } from '../status/support';
import { reach } from '../support/driving';
import { withPhone } from '../support/withPhone';
import { act, receiveTicket } from '../support/work';

const world = withPhone();
const UNDO_AND_FIX_MS = 15_000;
let phone;
let office;
let ticket;

beforeEach(async () => {
  ({ phone } = world);
  ({ office } = world.server);
  ticket = await receiveTicket(world);
});

const signOff = async (customerName, pointCount) => {
  const stroke = Array.from({ length: pointCount }, (_, i) => [i % 300, -0.5]);
  const signature = { width: 300, height: 120, strokes: [stroke] };
  const target = { templateId: 'sign-off', ticketId: ticket.id };
  const form = await begin(phone, target, { customerName, signature });
  await act(phone, submitForm(form));
};

test.each([
  ['a NUL', 'a\0b'],
  ['half an emoji', 'a\ud83d'],
  ['the longest text', 'x'.repeat(text.maxLength)],
])('%s reaches the office as it was typed', async (name, typed) => {
  const blank = { id: 'e1', date: '2024-05-01', category: 'fuel', amount: '5' };
  await addNote(phone, ticket, 'note', { body: typed });
  await signOff(typed, 20);
  await act(phone, editExpense(blank, { merchant: typed }));
  await act(phone, submitExpense(blank.id));
  const reply = typed.slice(0, 2000);
  await act(phone, editReply(`ticket:${ticket.id}`, reply));
  await act(phone, sendReply(`ticket:${ticket.id}`));

  expect(await office.list('ticketNotes')).toMatchObject([{ body: typed }]);
  expect(await office.list('expenses')).toMatchObject([{ merchant: typed }]);
  expect(await office.list('messages')).toMatchObject([{ body: reply }]);
  expect(await office.list('submissions')).toMatchObject([
    { values: { customerName: typed } },
  ]);
});

test('a signature scribbled for ten minutes is accepted', async () => {
  await signOff('Mrs Okafor', 10 * 60 * 120);
  expect(await office.list('submissions')).toHaveLength(1);
});

test.each([-1, 0, 1e9, Infinity, NaN, null, undefined])(
  'a fix with an accuracy of %s never gets a step refused',
  async accuracy => {
    await tap(phone, ticket);
    await reach(phone, 0, 1, { accuracy });
    await phone.advance(UNDO_AND_FIX_MS);
    expect(await office.list('statusEvents')).toHaveLength(1);
  },
);

test.each(['1970-01-01', '2099-12-31'])(
  'a step taken with the date set to %s is applied',
  async date => {
    phone.clock.jump(Date.parse(date) - phone.clock.now());
    await tap(phone, ticket);
    await phone.advance(UNDO_AND_FIX_MS);
    expect(await office.list('statusEvents')).toMatchObject([
      { applied: true, flags: ['wrong_clock'] },
    ]);
  },
);

test('a step whose hold ends on a full disk is sent once there is room', async () => {
  await tap(phone, ticket);
  phone.disk.isFull = true;
  await phone.advance(UNDO_AND_FIX_MS);
  phone.disk.isFull = false;
  await phone.advance(60_000);
  expect(phone.select(selectUnsentWrites)).toEqual([]);
});
