import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../controls';

export const NoDocuments = () => {
  const { t } = useTranslation('documents');

  return (
    <EmptyState
      icon="folder-outline"
      title={t('empty')}
      message={t('emptyHint')}
    />
  );
};
