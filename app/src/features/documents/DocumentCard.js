import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Badge, Card, ListRow } from '../../controls';
import { formatDate } from '../../locales/format';
import { selectDownload } from '../../store/media';

export const DocumentCard = ({ document: { id, title, mime, updatedAt } }) => {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const copy = useSelector(state => selectDownload(state, id));
  const isCurrent = copy?.updatedAt === updatedAt;

  return (
    <Card onPress={() => navigation.navigate('Document', { documentId: id })}>
      <ListRow
        chevron
        icon={
          mime === 'application/pdf' ? 'file-pdf-box' : 'file-document-outline'
        }
        title={title}
        subtitle={t('updated', { date: formatDate(updatedAt) })}
      />
      {copy && (
        <Badge
          soft
          tone={isCurrent ? 'success' : 'warning'}
          icon={isCurrent ? 'check' : 'update'}
          label={t(isCurrent ? 'saved' : 'savedOlder')}
        />
      )}
    </Card>
  );
};
