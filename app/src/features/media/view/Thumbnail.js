import { Image, StyleSheet } from 'react-native';
import { Icon, IconDisc, Touchable } from '../../../controls';
import { makeStyles } from '../../../theme';
import { useMediaUri } from './useMediaUri';

const SmallPhoto = ({ id }) => {
  const { uri, isMissing } = useMediaUri(id, 'photo');

  if (isMissing) return <Icon name="image-off" size={32} color="muted" />;
  // Without `resize`, Android holds every photo in memory at its full size.
  return uri ? (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMethod="resize"
      style={StyleSheet.absoluteFill}
    />
  ) : null;
};

/** A video is only fetched when it is played. */
export const Thumbnail = ({ id, kind, label, onPress }) => {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} style={styles.square} onPress={onPress}>
      {kind === 'video' ? (
        <IconDisc filled name="play" />
      ) : (
        <SmallPhoto id={id} />
      )}
    </Touchable>
  );
};

const useStyles = makeStyles(({ tones, radius }) => ({
  square: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: tones.neutral.tint,
    overflow: 'hidden',
  },
}));
