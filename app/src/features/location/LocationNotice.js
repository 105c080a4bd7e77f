import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ButtonRow, Column, Text } from '../../controls';
import { canOpenSettings, openSettings } from '../../device/permissions';
import { usePermission } from '../../hooks/usePermission';
import { LocationSheet } from './LocationSheet';

/** What stands in the way of a precise position, and the way to mend it. */
export const LocationNotice = () => {
  const { t } = useTranslation('location');
  const { status } = usePermission('location');
  const [isExplaining, setExplaining] = useState(false);

  if (!status || status === 'granted' || status === 'unavailable') return null;
  const canAsk = status === 'notAsked' || status === 'denied';
  const offersSettings = canOpenSettings && status !== 'notAsked';

  return (
    <Banner
      tone={status === 'notAsked' ? 'info' : 'warning'}
      icon="map-marker-off"
      title={t(`${status}.title`)}
    >
      <Column>
        <Text>{t(`${status}.message`)}</Text>
        {canAsk || offersSettings ? (
          <ButtonRow>
            {canAsk && (
              <Button
                variant="outlined"
                title={t('allow')}
                onPress={() => setExplaining(true)}
              />
            )}
            {offersSettings && (
              <Button
                variant="outlined"
                title={t('openSettings')}
                onPress={() => openSettings('location')}
              />
            )}
          </ButtonRow>
        ) : (
          <Text>{t('browserSettings')}</Text>
        )}
      </Column>
      <LocationSheet
        visible={isExplaining}
        onClose={() => setExplaining(false)}
      />
    </Banner>
  );
};
