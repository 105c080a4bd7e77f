import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../controls';

/** The header's `actions` for deleting what a screen shows, and the `sheet` that asks first. */
export const useDeleteAction = ({
  enabled,
  label,
  title,
  message,
  onDelete,
}) => {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);

  const ask = () => setIsAsking(true);
  const close = () => setIsAsking(false);
  const confirm = () => {
    close();
    onDelete();
  };

  return {
    actions: enabled ? [{ icon: 'delete-outline', label, onPress: ask }] : [],
    sheet: isAsking && (
      <ConfirmSheet
        danger
        title={title}
        message={message}
        confirmLabel={t('delete')}
        onConfirm={confirm}
        onClose={close}
      />
    ),
  };
};
