import { checkLeave, leaveDays } from '@fieldjob/domain/leave';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  Banner,
  Button,
  Card,
  Screen,
  showToast,
  TextField,
} from '../../controls';
import { problemsByField } from '../../locales/problemText';
import {
  selectLeaveDraft,
  selectLeaveRequests,
} from '../../store/leave/selectors';
import { editLeaveDraft, submitLeave } from '../../store/leave/thunks';
import { LeaveDay } from './LeaveDay';

export const LeaveRequestScreen = ({ navigation }) => {
  const { t } = useTranslation('leave');
  const dispatch = useDispatch();
  const draft = useSelector(selectLeaveDraft) ?? {};
  const requests = useSelector(selectLeaveRequests);
  const [wasRefused, setRefused] = useState(false);
  const scroller = useRef(null);
  const { startDate, endDate } = draft;
  const days = leaveDays(draft);
  const showsErrors = wasRefused || (startDate && endDate);
  const errors = problemsByField(
    showsErrors ? checkLeave(draft, { requests }) : [],
  );

  const edit = changes => dispatch(editLeaveDraft(changes));

  // The end follows the start, so a single day takes one choice.
  const setStart = date => {
    const keepsEnd = endDate !== startDate && endDate >= date;
    edit({ startDate: date, endDate: keepsEnd ? endDate : date });
  };

  const submit = async () => {
    const { saved, problems } = await dispatch(submitLeave());
    setRefused(problems.length > 0);
    if (!saved) return scroller.current?.scrollTo({ y: 0 });
    showToast(t('requested'));
    navigation.goBack();
  };

  return (
    <Screen
      title={t('request')}
      scrollRef={scroller}
      footer={<Button large title={t('submit')} onPress={submit} />}
    >
      <Card>
        <LeaveDay
          edge="start"
          date={startDate}
          isHalf={draft.startHalf}
          error={errors.startDate}
          onDateChange={setStart}
          onHalfChange={startHalf => edit({ startHalf })}
        />
        <LeaveDay
          edge="end"
          date={endDate}
          min={startDate}
          isHalf={draft.endHalf}
          error={errors.endDate}
          onDateChange={date => edit({ endDate: date })}
          onHalfChange={endHalf => edit({ endHalf })}
        />
      </Card>
      {days > 0 && (
        <Banner
          icon="calendar-check"
          title={t('days', { count: days })}
          message={t('counted')}
        />
      )}
      <Card>
        <TextField
          multiline
          label={t('reason')}
          placeholder={t('optional')}
          value={draft.reason ?? ''}
          onChangeText={reason => edit({ reason })}
        />
      </Card>
    </Screen>
  );
};
