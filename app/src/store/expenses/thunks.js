import { localDate } from '@fieldjob/domain/dates';
import { expenseFromDraft } from '@fieldjob/domain/expenses';
import { discardDraft, putDraft } from '../drafts';
import { save } from '../save';
import { checkDraft, EXPENSE_DRAFT, selectExpenseDraft } from './selectors';

/** What Add starts from. Nothing is stored until the engineer changes it. */
export const blankExpense =
  ({ id, ticketId }) =>
  (dispatch, getState, { newId }) => ({
    id: id ?? newId(),
    date: localDate(Date.now()),
    ticketId,
  });

export const editExpense = (blank, changes) =>
  putDraft(EXPENSE_DRAFT, blank.id, (draft = blank) => ({
    ...draft,
    ...changes,
  }));

export const deleteExpense = id => discardDraft(EXPENSE_DRAFT, id);

export const submitExpense = id =>
  save(state => {
    const draft = selectExpenseDraft(state, id);
    if (!draft) return null;
    return {
      problems: checkDraft(draft),
      writes: [
        {
          collection: 'expenses',
          record: { ...expenseFromDraft(draft), state: 'submitted' },
          draft: { kind: EXPENSE_DRAFT, id },
        },
      ],
    };
  });
