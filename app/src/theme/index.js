export { darkTheme, ThemeProvider } from './ThemeProvider';
export { makeStyles, prepareStyles, useTheme } from './makeStyles';
export { isTextLarge } from './tokens';
