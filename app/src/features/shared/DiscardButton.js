import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button, ConfirmSheet } from '../../controls';
import { discardWrite } from '../../store/outbox';

/** Deletes a write that the server refused, after asking. */
export const DiscardButton = ({ clientId, ...button }) => {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const [isConfirming, setConfirming] = useState(false);

  return (
    <>
      <Button
        variant="dangerOutlined"
        title={t('common:discard')}
        onPress={() => setConfirming(true)}
        {...button}
      />
      <ConfirmSheet
        danger
        visible={isConfirming}
        title={t('refused.confirm.title')}
        message={t('refused.confirm.message')}
        confirmLabel={t('common:discard')}
        onConfirm={() => dispatch(discardWrite(clientId))}
        onClose={() => setConfirming(false)}
      />
    </>
  );
};
