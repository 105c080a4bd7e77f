import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { makeStyles, useTheme } from '../theme';
import { inkPath, PEN, SHEET } from './signatureInk';

/** Draws a `{width, height, strokes}`. Children are more SVG on the same sheet. */
export const SignatureView = ({ value, label, overlay, children }) => {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, height, strokes = [] } = value ?? SHEET;

  return (
    <View
      accessible
      role="img"
      aria-label={label ?? t('signature.name')}
      style={[styles.paper, { aspectRatio: width / height }]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path
          {...PEN}
          d={inkPath(strokes)}
          stroke={colors.text}
          strokeWidth={(PEN.strokeWidth * width) / SHEET.width}
        />
        {children}
      </Svg>
      {overlay}
    </View>
  );
};

const useStyles = makeStyles(({ colors, radius }) => ({
  paper: {
    width: '100%',
    borderRadius: radius.card,
    backgroundColor: colors.input,
  },
}));
