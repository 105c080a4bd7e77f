import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '../../controls';

/** Gives up something that could not be sent, after asking. */
export const DiscardButton = ({ onDiscard }) => {
  const { t } = useTranslation('settings');
  const [isConfirming, setConfirming] = useState(false);

  return (
    <>
      <Button
        variant="dangerOutlined"
        title={t('common:discard')}
        onPress={() => setConfirming(true)}
      />
      <ConfirmSheet
        danger
        visible={isConfirming}
        title={t('refused.confirm.title')}
        message={t('refused.confirm.message')}
        confirmLabel={t('common:discard')}
        onConfirm={onDiscard}
        onClose={() => setConfirming(false)}
      />
    </>
  );
};
