import { localDate } from '@fieldjob/domain/dates';
import {
  checkExpense,
  expenseFromDraft,
  totalPence,
} from '@fieldjob/domain/expenses';
import { createSelector } from '@reduxjs/toolkit';
import { selectDraft, selectDrafts } from '../drafts';
import { groupBy } from '../groupBy';
import { selectRecords, selectTicketRecords } from '../records';

export const EXPENSE_DRAFT = 'expense';

export const selectExpenseDraft = (state, id) =>
  selectDraft(state, EXPENSE_DRAFT, id);

export const checkDraft = draft =>
  checkExpense(expenseFromDraft(draft), { today: localDate(Date.now()) });

// Whatever was typed is kept, but it is no expense until it passes the rules.
const asExpense = draft => ({
  ...expenseFromDraft(draft),
  ...(checkDraft(draft).length > 0 && { state: 'unfinished' }),
});

export const isFinished = ({ state }) => state !== 'unfinished';

const newestFirst = ({ date: a = '' }, { date: b = '' }) =>
  Number(a < b) - Number(a > b);

const selectAllDrafts = state => selectDrafts(state, EXPENSE_DRAFT);

const listed = (records, drafts) =>
  [...records, ...drafts.map(asExpense)].reverse().sort(newestFirst);

const selectExpenses = createSelector(
  [state => selectRecords(state, 'expenses'), selectAllDrafts],
  listed,
);

/** `{unfinished, months: [{month: 'YYYY-MM', totalPence, expenses}]}`, newest first. */
export const selectExpenseMonths = createSelector([selectExpenses], all => {
  const byMonth = groupBy(all.filter(isFinished), ({ date }) =>
    date.slice(0, 'YYYY-MM'.length),
  );
  return {
    unfinished: all.filter(expense => !isFinished(expense)),
    months: [...byMonth].map(([month, expenses]) => ({
      month,
      totalPence: totalPence(expenses),
      expenses,
    })),
  };
});

export const selectTicketExpenses = createSelector(
  [
    (state, ticketId) => selectTicketRecords(state, 'expenses', ticketId),
    selectAllDrafts,
    (state, ticketId) => ticketId,
  ],
  (records, drafts, ticketId) =>
    listed(
      records,
      drafts.filter(draft => draft.ticketId === ticketId),
    ),
);
