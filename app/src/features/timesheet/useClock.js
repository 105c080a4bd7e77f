import { isLeftOpen, startsInFuture } from '@fieldjob/domain/timeEntries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { announce } from '../../controls';
import { useNow } from '../../hooks/useNow';
import {
  selectConfirmedAt,
  selectOpenEntry,
} from '../../store/timesheet/selectors';
import { clockIn, clockOut } from '../../store/timesheet/thunks';

/** The open entry, what is in `doubt` about it, and the clock's one button. */
export const useClock = () => {
  const { t } = useTranslation('timesheet');
  const dispatch = useDispatch();
  const entry = useSelector(selectOpenEntry);
  const confirmedAt = useSelector(state => selectConfirmedAt(state, entry?.id));
  const now = useNow();
  const [correction, setCorrection] = useState(null);
  const doubt =
    entry &&
    ((startsInFuture(entry, now) && 'future') ||
      (isLeftOpen(entry, now, confirmedAt) && 'long'));

  const correct = (problems = []) => setCorrection({ problems });

  const toggle = async () => {
    if (doubt === 'long') return correct();
    const { saved, problems } = await dispatch(entry ? clockOut() : clockIn());
    if (saved) announce(t(entry ? 'clockedOut' : 'clockedIn'));
    if (entry && problems.length > 0) correct(problems);
  };

  const endCorrection = () => setCorrection(null);

  return { entry, now, doubt, correction, toggle, correct, endCorrection };
};
