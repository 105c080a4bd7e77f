import { PixelRatio } from 'react-native';

/** Phones apply the system's text size to every Text themselves. */
export const textSize = points => points;

export const textScale = () => PixelRatio.getFontScale();

/** A length that grows with the text, for a box that must fit words. */
export const textRoom = points => points * textScale();
