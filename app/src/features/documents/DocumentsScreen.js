import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card, EmptyState, List, ListRow, Screen } from '../../controls';
import { useRefresh } from '../../hooks/useRefresh';
import { selectFolders } from '../../store/library/selectors';

const nameOf = folder => folder.name;

export const DocumentsScreen = ({ navigation }) => {
  const { t } = useTranslation('documents');
  const refresh = useRefresh();
  const folders = useSelector(selectFolders);

  const renderFolder = ({ item: { name, items } }) => (
    <Card onPress={() => navigation.navigate('Folder', { name })}>
      <ListRow
        chevron
        icon="folder"
        title={name || t('unfiled')}
        subtitle={t('count', { count: items.length })}
      />
    </Card>
  );

  return (
    <Screen title={t('title')} scroll={false}>
      <List
        data={folders}
        keyExtractor={nameOf}
        renderItem={renderFolder}
        onRefresh={refresh}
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
