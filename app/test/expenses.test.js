/** @jest-environment node */
import {
  selectExpenseMonths,
  selectTicketExpenses,
} from '../src/store/expenses/selectors';
import {
  deleteExpense,
  editExpense,
  submitExpense,
} from '../src/store/expenses/thunks';
import { withPhone } from './support/withPhone';
import { act, idsOf, receiveTicket } from './support/work';

const world = withPhone();

const draft = (id, fields) =>
  act(
    world.phone,
    editExpense(
      { id, category: 'parking', amount: '4', date: '2024-05-01' },
      fields,
    ),
  );

test('expenses are totalled by month, newest first, and unfinished ones apart', async () => {
  await draft('may', { date: '2024-05-31' });
  await draft('june', { date: '2024-06-01', amount: '2.50' });
  await draft('sent', { date: '2024-06-02' });
  await draft('noReceipt', { amount: '25' });
  await act(world.phone, submitExpense('sent'));

  expect(world.phone.select(selectExpenseMonths)).toMatchObject({
    unfinished: [{ id: 'noReceipt' }],
    months: [
      { month: '2024-06', totalPence: 650 },
      { month: '2024-05', totalPence: 400 },
    ],
  });
});

test('a ticket lists its own expenses, and only a draft can be deleted', async () => {
  const { phone } = world;
  const { id: ticketId } = await receiveTicket(world);
  const linked = () => idsOf(phone.select(selectTicketExpenses, ticketId));
  await phone.setOnline(false);
  await draft('sent', { ticketId });
  await draft('kept', { ticketId, date: '2024-05-02' });
  await draft('unlinked');
  await act(phone, submitExpense('sent'));
  expect(linked()).toEqual(['kept', 'sent']);

  await act(phone, deleteExpense('sent'));
  await act(phone, deleteExpense('kept'));
  expect(linked()).toEqual(['sent']);
});
