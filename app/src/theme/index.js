export { ThemeProvider } from './ThemeProvider';
export { makeStyles, useTheme } from './makeStyles';
export { isTextLarge } from './tokens';
