import { useTranslation } from 'react-i18next';
import { ConfirmSheet, ListRow, Rows, TextField } from '../../../controls';
import { useCorrection } from '../useCorrection';

const REASON_ICONS = {
  wrongPin: 'map-marker-off',
  parked: 'parking',
  lateTap: 'gesture-tap',
};

/** The usual reasons take one tap. */
export const FarArrivalSheet = ({ arrival, onClose }) => {
  const { t } = useTranslation('status');
  const { field, send } = useCorrection(arrival, onClose);

  return (
    <ConfirmSheet
      title={t('far.title')}
      confirmLabel={t('save')}
      onConfirm={() => send(field.value)}
      onClose={onClose}
    >
      <Rows>
        {Object.entries(REASON_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`far.${name}`)}
            chevron={false}
            onPress={() => send(t(`far.${name}`))}
          />
        ))}
      </Rows>
      <TextField multiline label={t('far.other')} {...field} />
    </ConfirmSheet>
  );
};
