import { localDate } from '@fieldjob/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  List,
  Screen,
  showToast,
} from '../../controls';
import { useNow } from '../../hooks/useNow';
import { useRefresh } from '../../hooks/useRefresh';
import { problemText } from '../../locales/problemText';
import { selectLeaveRequests } from '../../store/leave/selectors';
import { cancelLeave } from '../../store/leave/thunks';
import { selectRefusedWrites } from '../../store/outbox';
import { RefusedWrites } from '../shared/RefusedWrites';
import { LeaveCard } from './LeaveCard';
import { leaveDates } from './leaveDates';

export const LeaveScreen = ({ navigation }) => {
  const { t } = useTranslation('leave');
  const dispatch = useDispatch();
  const refresh = useRefresh();
  const requests = useSelector(selectLeaveRequests);
  const hasRefusals = useSelector(state =>
    selectRefusedWrites(state).some(write => write.collection === 'leave'),
  );
  const today = localDate(useNow());
  const [toCancel, setToCancel] = useState(null);
  const sections = [
    { title: t('upcoming'), data: requests.filter(r => r.endDate >= today) },
    {
      title: t('past'),
      data: requests.filter(r => r.endDate < today).reverse(),
    },
  ].filter(section => section.data.length > 0);

  const cancel = async () => {
    setToCancel(null);
    const { problems } = await dispatch(cancelLeave(toCancel.id));
    problems.forEach(each => showToast(problemText(each), { tone: 'danger' }));
  };

  return (
    <Screen
      scroll={false}
      title={t('title')}
      footer={
        <Button
          large
          icon="plus"
          title={t('request')}
          onPress={() => navigation.navigate('LeaveRequest')}
        />
      }
    >
      <List
        sections={sections}
        renderItem={({ item }) => (
          <LeaveCard request={item} onCancel={setToCancel} />
        )}
        header={
          hasRefusals && (
            <RefusedWrites
              collection="leave"
              titleOf={request =>
                t(`refused.${request.status}`, { dates: leaveDates(request) })
              }
            />
          )
        }
        empty={
          <EmptyState
            icon="beach"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
        onRefresh={refresh}
      />
      {toCancel && (
        <ConfirmSheet
          danger
          title={t('cancelling.title')}
          message={leaveDates(toCancel)}
          cancelLabel={t('cancelling.keep')}
          confirmLabel={t('cancelling.action')}
          onConfirm={cancel}
          onClose={() => setToCancel(null)}
        />
      )}
    </Screen>
  );
};
