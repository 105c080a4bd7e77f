import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState, Loading, Screen } from '../../controls';
import {
  loadHistory,
  loadPast,
  selectHasHistory,
  selectHasPast,
} from '../../store/past';

/** Runs the thunk `load(id)`, and gives what to show until it has worked. */
const useReading = (load, id) => {
  const { t } = useTranslation('common', { keyPrefix: 'boot.failed' });
  const dispatch = useDispatch();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) dispatch(load(id)).catch(() => setHasFailed(true));
  }, [dispatch, load, id, hasFailed]);

  return hasFailed ? (
    <EmptyState
      icon="database-alert"
      tone="danger"
      title={t('title')}
      message={t('message')}
      action={{ title: t('action'), onPress: () => setHasFailed(false) }}
    />
  ) : (
    <Loading />
  );
};

const WaitingScreen = () => {
  const { t } = useTranslation();
  return <Screen title={t('loading')}>{useReading(loadPast)}</Screen>;
};

/** Holds back a screen that lists finished work, in the moments after a start. */
export const AfterPast = ({ ticketId, children }) => {
  const isReady = useSelector(state => selectHasPast(state, ticketId));
  return isReady ? children : <WaitingScreen />;
};

/** Holds back what shows a ticket's events, notes or forms until they are read. */
export const AfterHistory = ({ ticketId, children }) => {
  const isReady = useSelector(state => selectHasHistory(state, ticketId));
  const waiting = useReading(loadHistory, ticketId);
  return isReady ? children : waiting;
};
