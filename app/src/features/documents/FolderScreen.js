import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { List, Screen } from '../../controls';
import { useRefresh } from '../../hooks/useRefresh';
import { selectFolders } from '../../store/library/selectors';
import { DocumentCard } from './DocumentCard';
import { NoDocuments } from './NoDocuments';

const renderDocument = ({ item }) => <DocumentCard document={item} />;

export const FolderScreen = ({ route }) => {
  const { name } = route.params;
  const { t } = useTranslation('documents');
  const refresh = useRefresh();
  const folder = useSelector(selectFolders).find(each => each.name === name);

  return (
    <Screen title={name || t('unfiled')} scroll={false}>
      <List
        data={folder?.items ?? []}
        renderItem={renderDocument}
        empty={<NoDocuments />}
        onRefresh={refresh}
      />
    </Screen>
  );
};
