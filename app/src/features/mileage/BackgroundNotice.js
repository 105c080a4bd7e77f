import { useTranslation } from 'react-i18next';
import { Banner } from '../../controls';
import { openSettings } from '../../device/permissions';
import { usePermission } from '../../hooks/usePermission';

/** Warns when the permissions let a journey record only on screen, or not at all. */
export const BackgroundNotice = () => {
  const { t } = useTranslation('mileage');
  const { status: foreground } = usePermission('location');
  const { status, request } = usePermission('backgroundLocation');

  if (!foreground || !status) return null;
  if (foreground !== 'granted') {
    return <Banner tone="warning" message={t('needsLocation')} />;
  }
  if (status === 'granted') return null;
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
