import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../controls';

export const MissingForm = () => {
  const { t } = useTranslation('forms');

  return (
    <Screen title={t('title')}>
      <EmptyState
        icon="file-hidden"
        title={t('missing.title')}
        message={t('missing.message')}
      />
    </Screen>
  );
};
