export { darkTheme, ThemeProvider } from './ThemeProvider';
export { makeStyles, prepareStyles, useTheme } from './makeStyles';
export { textScale } from './textSize';
export { isTextLarge } from './tokens';
