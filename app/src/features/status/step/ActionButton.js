import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import { Button, ConfirmSheet } from '../../../controls';
import {
  selectIsResting,
  selectOthersInHand,
} from '../../../store/status/selectors';

/**
 * A button that moves a job on. It rests for a moment after any such tap, and
 * with `pausesOthers` it asks first if another job is under way.
 */
export const ActionButton = ({ ticket, pausesOthers, onPress, ...button }) => {
  const { t } = useTranslation('status');
  const store = useStore();
  const isResting = useSelector(selectIsResting);
  const [others, setOthers] = useState([]);

  const close = () => setOthers([]);
  const press = () => {
    const inHand = pausesOthers
      ? selectOthersInHand(store.getState(), ticket)
      : [];
    if (inHand.length > 0) setOthers(inHand);
    else onPress();
  };
  const confirm = () => {
    close();
    onPress();
  };

  return (
    <>
      <Button disabled={isResting} onPress={press} {...button} />
      {others.length > 0 && (
        <ConfirmSheet
          title={t('switch.title')}
          message={t('switch.message', {
            count: others.length,
            jobs: others
              .map(other => `${other.reference} (${other.customerName})`)
              .join(', '),
          })}
          confirmLabel={t('switch.confirm')}
          onConfirm={confirm}
          onClose={close}
        />
      )}
    </>
  );
};
