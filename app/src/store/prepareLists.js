import { selectExpenseMonths } from './expenses/selectors';
import { selectJourneyMonths } from './journeys/selectors';
import { selectThreads } from './messages/selectors';
import { selectHasPast, selectPastRecord } from './past';
import { byFilter } from './tickets/listing';
import {
  selectLinkableTickets,
  selectListedTickets,
} from './tickets/selectors';

const LISTS = [
  state => byFilter(selectListedTickets(state)),
  state => selectPastRecord(state, 'tickets'),
  selectThreads,
  selectJourneyMonths,
  selectExpenseMonths,
  selectLinkableTickets,
];

/** Once the past is read, sorts and groups it a list at a time, so that no first opening has to. */
export const prepareLists = ({ getState, subscribe }, { clock }) => {
  const waiting = [...LISTS];
  let cancel;

  const prepareNext = () => {
    waiting.shift()(getState());
    if (waiting.length > 0) cancel = clock.after(0, prepareNext);
  };
  const unsubscribe = subscribe(() => {
    if (selectHasPast(getState())) cancel ??= clock.after(0, prepareNext);
  });

  return () => {
    unsubscribe();
    cancel?.();
  };
};
