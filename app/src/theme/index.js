export { darkTheme, ThemeProvider } from './ThemeProvider';
export { makeStyles, prepareStyles, useTheme } from './makeStyles';
export { isLineShort, isTextLarge, SLIDE_MS } from './tokens';
