import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../controls';

export const TodayScreen = () => {
  const { t } = useTranslation('today');

  return (
    <Screen title={t('title')}>
      <EmptyState icon="clipboard-check-outline" title={t('empty')} />
    </Screen>
  );
};
