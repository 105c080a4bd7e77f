import { isCalendarDate } from './dates.js';
import { parsePence } from './money.js';
import { found, problem } from './problems.js';
import { isBlank } from './text.js';

export const EXPENSE_CATEGORIES = [
  'fuel',
  'parking',
  'materials',
  'tools',
  'subsistence',
  'accommodation',
  'other',
];

const MAX_PENCE = 500000;
const RECEIPT_FREE_PENCE = 1000;

const checkAmount = ({ amountPence }) => {
  if (!Number.isInteger(amountPence))
    return problem('not_money', 'amountPence');
  return (
    (amountPence < 1 || amountPence > MAX_PENCE) &&
    problem('amount_out_of_range', 'amountPence')
  );
};

const checkVat = ({ amountPence, vatPence = 0 }) => {
  if (!Number.isInteger(vatPence) || vatPence < 0)
    return problem('not_money', 'vatPence');
  return (
    Number.isInteger(amountPence) &&
    vatPence > amountPence &&
    problem('vat_above_amount', 'vatPence')
  );
};

const checkDate = ({ date }, today) => {
  if (!isCalendarDate(date)) return problem('not_date', 'date');
  return date > today && problem('date_in_future', 'date');
};

export const checkExpense = (expense, { today }) =>
  found(
    !EXPENSE_CATEGORIES.includes(expense.category) &&
      problem('category_required', 'category'),
    checkAmount(expense),
    checkVat(expense),
    checkDate(expense, today),
    expense.amountPence > RECEIPT_FREE_PENCE &&
      !expense.receiptMediaId &&
      problem('receipt_required', 'receiptMediaId'),
  );

// A draft holds its amounts as they were typed. One that cannot be read becomes null.
export const expenseFromDraft = ({
  amount = '',
  vat,
  merchant = '',
  notes = '',
  ...chosen
}) => ({
  ...chosen,
  amountPence: parsePence(amount),
  vatPence: isBlank(vat) ? 0 : parsePence(vat),
  merchant: merchant.trim(),
  notes: notes.trim() || undefined,
  state: 'draft',
});

export const isCounted = ({ state }) => state !== 'rejected';

export const totalPence = expenses =>
  expenses.filter(isCounted).reduce((sum, each) => sum + each.amountPence, 0);
