import {
  ThemeProvider as RneuiThemeProvider,
  createTheme,
} from '@rneui/themed/dist/config';
import { useColorScheme } from 'react-native';
import { palettes } from './palettes';
import { textRoom } from './textSize';
import { fonts, radius, spacing, target, type } from './tokens';

const themeFor = mode =>
  createTheme({
    mode,
    lightColors: palettes.light.colors,
    darkColors: palettes.dark.colors,
    tones: palettes[mode].tones,
    fonts,
    radius,
    spacing,
    target,
    textRoom,
    type,
  });

const themes = { light: themeFor('light'), dark: themeFor('dark') };

/** As `useTheme` gives it in the dark. */
export const darkTheme = { ...themes.dark, colors: themes.dark.darkColors };

/** `appearance` is light, dark, or system to follow the phone. */
export const ThemeProvider = ({ appearance = 'system', children }) => {
  const systemScheme = useColorScheme();
  const theme = themes[appearance] ?? themes[systemScheme] ?? themes.light;

  return <RneuiThemeProvider theme={theme}>{children}</RneuiThemeProvider>;
};
