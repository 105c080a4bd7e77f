import { localDate } from '@fieldjob/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ConfirmSheet, SwitchRow } from '../../controls';
import { formatTime } from '../../locales/format';
import { problemsByField } from '../../locales/problemText';
import { correctOpenEntry } from '../../store/timesheet/thunks';
import { InstantField } from './InstantField';

// A time that is left alone keeps its `exact` instant: the fields show no
// seconds, and an hour comes twice on the night that the clocks go back.
const partsOf = when => ({
  date: localDate(when),
  time: formatTime(when),
  exact: new Date(when).toISOString(),
});

const instantOf = ({ date, time, exact }) =>
  exact ?? (date && time && new Date(`${date}T${time}:00`).toJSON());

export const CorrectTimesSheet = ({ entry, firstProblems, onClose }) => {
  const { t } = useTranslation('timesheet');
  const dispatch = useDispatch();
  const [start, setStart] = useState(() => partsOf(entry.clockIn));
  const [end, setEnd] = useState(() => partsOf(Date.now()));
  const [staysOpen, setStaysOpen] = useState(false);
  const [problems, setProblems] = useState(firstProblems);
  const errors = problemsByField(problems);

  const saveTimes = async () => {
    const result = await dispatch(
      correctOpenEntry({
        clockIn: instantOf(start),
        ...(!staysOpen && { clockOut: instantOf(end) }),
      }),
    );
    setProblems(result.problems);
    if (result.saved) onClose();
  };

  return (
    <ConfirmSheet
      keepOpen={!start.exact || !end.exact}
      title={t('correct.title')}
      confirmLabel={t('save')}
      onConfirm={saveTimes}
      onClose={onClose}
    >
      <InstantField
        label={t('correct.start')}
        value={start}
        error={errors.clockIn}
        onChange={setStart}
      />
      <SwitchRow
        label={t('correct.staysOpen')}
        value={staysOpen}
        onChange={setStaysOpen}
      />
      {!staysOpen && (
        <InstantField
          label={t('correct.end')}
          value={end}
          error={errors.clockOut}
          onChange={setEnd}
        />
      )}
    </ConfirmSheet>
  );
};
