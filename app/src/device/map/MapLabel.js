import { Text, View } from 'react-native';
import { makeStyles } from '../../theme';
import { LABEL } from './layout';

/** A word on the map, centred on a point. */
export const MapLabel = ({ x, y, plain = false, children }) => {
  const styles = useStyles();
  const place = { left: x - LABEL.width / 2, top: y - LABEL.height / 2 };

  return (
    <View style={[styles.box, place]}>
      <View style={!plain && styles.chip}>
        <Text style={styles.text} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {children}
        </Text>
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors, fonts, radius, spacing }) => ({
  box: {
    ...LABEL,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  chip: {
    maxWidth: LABEL.width,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  // A fixed size, as the layout leaves each label a fixed space.
  text: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    color: colors.text,
  },
}));
