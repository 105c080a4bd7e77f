import { Dimensions } from 'react-native';
import { textScale, textSize } from './textSize';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { card: 8, panel: 14, pill: 20, hero: 24 };
export const target = { min: 48, main: 56 };
export const SLIDE_MS = 160;
const NARROWEST_PHONE = 320;

/** Whether words need so much room that a layout should give something up. */
export const isTextLarge = () => textScale() >= 1.25;

/** The same, or that a line holds fewer words than on the narrowest phone. */
export const isLineShort = () =>
  isTextLarge() ||
  Dimensions.get('window').width < NARROWEST_PHONE * textScale();

// Each weight is its own family, by PostScript name: never set fontWeight.
export const fonts = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
};

const typeStyle = (size, lineHeight, fontFamily) => ({
  fontFamily,
  fontSize: textSize(size),
  lineHeight: textSize(lineHeight),
});

export const type = {
  caption: typeStyle(12, 16, fonts.regular),
  badge: typeStyle(12, 16, fonts.bold),
  secondary: typeStyle(14, 20, fonts.regular),
  label: typeStyle(14, 20, fonts.bold),
  body: typeStyle(15, 22, fonts.regular),
  strong: typeStyle(15, 22, fonts.medium),
  input: typeStyle(16, 22, fonts.regular),
  title: typeStyle(16, 22, fonts.bold),
  header: typeStyle(17, 22, fonts.bold),
  heading: typeStyle(20, 26, fonts.bold),
  hero: typeStyle(24, 30, fonts.bold),
};
