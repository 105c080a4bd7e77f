import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Stays open after `onConfirm`, so that its owner can show what is wrong. */
export const ConfirmSheet = ({
  message,
  confirmLabel,
  cancelLabel,
  danger,
  onConfirm,
  onClose,
  children,
  ...sheet
}) => {
  const { t } = useTranslation();

  return (
    <Sheet
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="outlined"
            title={cancelLabel ?? t('cancel')}
            onPress={onClose}
          />
          <Button
            variant={danger ? 'danger' : 'primary'}
            title={confirmLabel}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
      {...sheet}
    >
      {message ? <Text>{message}</Text> : null}
      {children}
    </Sheet>
  );
};
