import { useTranslation } from 'react-i18next';
import { ConfirmSheet, TextField } from '../../../controls';
import { formatDateTime } from '../../../locales/format';
import { useCorrection } from '../useCorrection';

export const CorrectionSheet = ({ event, onClose }) => {
  const { t } = useTranslation('status');
  const { field, send } = useCorrection(event, onClose);

  return (
    <ConfirmSheet
      title={t('correction.title', { step: t(`done.${event.to}`) })}
      message={t('correction.message', { when: formatDateTime(event.at) })}
      confirmLabel={t('correction.add')}
      onConfirm={() => send(field.value)}
      onClose={onClose}
    >
      <TextField multiline label={t('correction.label')} {...field} />
    </ConfirmSheet>
  );
};
