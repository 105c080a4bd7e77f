import { checkLeave } from '@fieldjob/domain/leave';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  Card,
  Screen,
  showToast,
  SwitchRow,
  TextField,
} from '../../controls';
import { problemsByField } from '../../locales/problemText';
import {
  selectLeaveDraft,
  selectLeaveRequests,
} from '../../store/leave/selectors';
import { editLeaveDraft, submitLeave } from '../../store/leave/thunks';
import { DateField } from '../shared/DateField';
import { LeaveSummary } from './LeaveSummary';

export const LeaveRequestScreen = ({ navigation }) => {
  const { t } = useTranslation('leave');
  const dispatch = useDispatch();
  const draft = useSelector(selectLeaveDraft) ?? {};
  const requests = useSelector(selectLeaveRequests);
  const [wasRefused, setRefused] = useState(false);
  const scroller = useRef(null);
  const { startDate, endDate } = draft;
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
      <LeaveSummary request={draft} />
      <Card>
        <DateField
          label={t('start.date')}
          value={startDate}
          error={errors.startDate}
          onChange={setStart}
        />
        <SwitchRow
          label={t('start.half')}
          value={draft.startHalf}
          onChange={startHalf => edit({ startHalf })}
        />
        <DateField
          label={t('end.date')}
          value={endDate}
          min={startDate}
          error={errors.endDate}
          onChange={date => edit({ endDate: date })}
        />
        <SwitchRow
          label={t('end.half')}
          value={draft.endHalf}
          onChange={endHalf => edit({ endHalf })}
        />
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
