import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Screen, Tile, TileGrid } from '../../controls';
import { useRefresh } from '../../hooks/useRefresh';
import { selectFolders } from '../../store/library/selectors';
import { NoDocuments } from './NoDocuments';

export const DocumentsScreen = ({ navigation }) => {
  const { t } = useTranslation('documents');
  const refresh = useRefresh();
  const folders = useSelector(selectFolders);

  return (
    <Screen title={t('title')} onRefresh={refresh}>
      {folders.length === 0 && <NoDocuments />}
      <TileGrid>
        {folders.map(({ name }) => (
          <Tile
            key={name}
            icon="folder-open"
            label={name || t('unfiled')}
            onPress={() => navigation.navigate('Folder', { name })}
          />
        ))}
      </TileGrid>
    </Screen>
  );
};
