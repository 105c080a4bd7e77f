import { useTranslation } from 'react-i18next';
import { Column, ConfirmSheet, ListRow } from '../../controls';
import { requestPermission } from '../../device/permissions';

const PROMISES = {
  steps: 'map-marker-check',
  journeys: 'car',
  between: 'shield-lock',
};

/** Says what is recorded, and only then lets the system ask. */
export const LocationSheet = ({ visible, onClose }) => {
  const { t } = useTranslation('location');

  const ask = () => {
    onClose();
    requestPermission('location');
  };

  return (
    <ConfirmSheet
      visible={visible}
      title={t('explain.title')}
      confirmLabel={t('explain.continue')}
      cancelLabel={t('explain.notNow')}
      onConfirm={ask}
      onClose={onClose}
    >
      <Column gap="none">
        {Object.entries(PROMISES).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`explain.${name}.title`)}
            subtitle={t(`explain.${name}.message`)}
          />
        ))}
      </Column>
    </ConfirmSheet>
  );
};
