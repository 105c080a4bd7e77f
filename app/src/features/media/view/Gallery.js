import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../../theme';
import { MediaViewer } from './MediaViewer';
import { Thumbnail } from './Thumbnail';

/** Squares, three across, that open full screen. `renderExtra` adds to each. */
export const Gallery = ({ mediaIds, kind, renderExtra }) => {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState(null);
  const total = mediaIds.length;

  if (total === 0) return null;
  return (
    <View style={styles.grid}>
      {mediaIds.map((id, index) => (
        <View key={id} style={styles.cell}>
          <Thumbnail
            id={id}
            kind={kind}
            label={t(`${kind}.numbered`, { number: index + 1, total })}
            onPress={() => setOpenIndex(index)}
          />
          {renderExtra(id, index)}
        </View>
      ))}
      {openIndex !== null && (
        <MediaViewer
          mediaIds={mediaIds}
          kind={kind}
          index={openIndex}
          onMove={setOpenIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ spacing, textRoom }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: {
    width: '33.33%',
    minWidth: textRoom(84),
    gap: spacing.xs,
    padding: spacing.xs,
  },
}));
