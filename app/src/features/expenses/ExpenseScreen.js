import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { blankExpense } from '../../store/expenses/thunks';
import { selectRecord } from '../../store/records';
import { ExpenseEditor } from './ExpenseEditor';
import { SubmittedExpense } from './SubmittedExpense';

/** Opens `expenseId`, or else a new expense, linked to `ticketId` if given. */
export const ExpenseScreen = ({ navigation, route }) => {
  const { expenseId, ticketId } = route.params ?? {};
  const dispatch = useDispatch();
  const [blank] = useState(() =>
    dispatch(blankExpense({ id: expenseId, ticketId })),
  );
  const submitted = useSelector(state =>
    selectRecord(state, 'expenses', blank.id),
  );

  return submitted ? (
    <SubmittedExpense expense={submitted} />
  ) : (
    <ExpenseEditor
      blank={blank}
      isNew={!expenseId}
      onDone={navigation.goBack}
    />
  );
};
