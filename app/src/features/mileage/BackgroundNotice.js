import { useTranslation } from 'react-i18next';
import { Banner } from '../../controls';
import { openSettings } from '../../device/permissions';
import { usePermission } from '../../hooks/usePermission';

/** Warns that a journey records only on screen. LocationNotice covers having no location at all. */
export const BackgroundNotice = () => {
  const { t } = useTranslation('mileage');
  const { allowed } = usePermission('location');
  const { status, request } = usePermission('backgroundLocation');

  if (!allowed || !status || status === 'granted') return null;
  const action =
    status === 'blocked'
      ? { title: t('openSettings'), onPress: () => openSettings('location') }
      : { title: t('background.allow'), onPress: request };
  const canMend = status !== 'unavailable';

  return (
    <Banner
      tone="warning"
      title={t('background.title')}
      message={t(canMend ? 'background.message' : 'background.unavailable')}
      action={canMend && action}
    />
  );
};
