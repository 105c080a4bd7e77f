import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EmptyState, List, Screen } from '../../controls';
import { selectFolders } from '../../store/library/selectors';
import { DocumentCard } from './DocumentCard';

const renderDocument = ({ item }) => <DocumentCard document={item} />;

export const FolderScreen = ({ route }) => {
  const { name } = route.params;
  const { t } = useTranslation('documents');
  const folder = useSelector(selectFolders).find(each => each.name === name);

  return (
    <Screen title={name || t('unfiled')} scroll={false}>
      <List
        data={folder?.items ?? []}
        renderItem={renderDocument}
        empty={
          <EmptyState
            icon="folder-outline"
            title={t('empty')}
            message={t('emptyHint')}
          />
        }
      />
    </Screen>
  );
};
