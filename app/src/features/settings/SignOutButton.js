import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner, Button, ConfirmSheet } from '../../controls';
import {
  selectActiveJourney,
  selectSavedJourneys,
} from '../../store/journeys/selectors';
import { selectPendingCounts } from '../../store/outbox';
import { signOut } from '../../store/session/thunks';
import { pendingText } from '../shared/pendingText';

export const SignOutButton = () => {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const dispatch = useDispatch();
  const pending = useSelector(selectPendingCounts);
  const isDriving = Boolean(useSelector(selectActiveJourney));
  const unsubmitted = useSelector(selectSavedJourneys).length;
  const [isConfirming, setConfirming] = useState(false);

  return (
    <>
      <Button
        variant="dangerOutlined"
        icon="logout"
        title={t('action')}
        onPress={() => setConfirming(true)}
      />
      <ConfirmSheet
        danger
        visible={isConfirming}
        title={t('title')}
        message={t('message')}
        confirmLabel={t('action')}
        onConfirm={() => dispatch(signOut())}
        onClose={() => setConfirming(false)}
      >
        {pending.total > 0 && (
          <Banner
            tone="warning"
            title={t('unsent', { count: pending.total })}
            message={t('kept', { work: pendingText(pending) })}
          />
        )}
        {unsubmitted > 0 && (
          <Banner
            tone="warning"
            message={t('unsubmitted', { count: unsubmitted })}
          />
        )}
        {isDriving && <Banner icon="car" message={t('journey')} />}
      </ConfirmSheet>
    </>
  );
};
