import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow } from '../../controls';
import { canOpenSettings, openSettings } from '../../device/permissions';
import { usePermission } from '../../hooks/usePermission';
import { LocationSheet } from '../location/LocationSheet';

const TONES = {
  granted: 'success',
  notAsked: 'neutral',
  unavailable: 'neutral',
};

const remedyFor = status => {
  if (!status || status === 'granted' || status === 'unavailable') return null;
  if (status === 'notAsked' || status === 'denied') return 'ask';
  return canOpenSettings ? 'settings' : 'browser';
};

export const PermissionRow = ({ name, icon }) => {
  const { t } = useTranslation('settings', { keyPrefix: 'permissions' });
  const { status, request } = usePermission(name);
  const [isExplaining, setExplaining] = useState(false);
  const remedy = remedyFor(status);

  const actions = {
    ask: name === 'location' ? () => setExplaining(true) : request,
    settings: () => openSettings(name),
  };

  return (
    <>
      <ListRow
        icon={icon}
        title={t(name)}
        subtitle={remedy && t(`remedy.${remedy}`)}
        trailing={
          status && (
            <Badge
              soft
              tone={TONES[status] ?? 'warning'}
              label={t(`status.${status}`)}
            />
          )
        }
        onPress={actions[remedy]}
      />
      <LocationSheet
        visible={isExplaining}
        onClose={() => setExplaining(false)}
      />
    </>
  );
};
