import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EmptyState, Screen } from '../../controls';
import { selectRecord } from '../../store/records';
import { DocumentBody } from './DocumentBody';

export const DocumentScreen = ({ route }) => {
  const { t } = useTranslation('documents');
  const document = useSelector(state =>
    selectRecord(state, 'documents', route.params.documentId),
  );

  return (
    <Screen title={document?.title ?? t('title')} scroll={false}>
      {document ? (
        <DocumentBody key={document.updatedAt} document={document} />
      ) : (
        <EmptyState icon="file-remove-outline" title={t('withdrawn')} />
      )}
    </Screen>
  );
};
