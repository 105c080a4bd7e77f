import { useTheme as useRneuiTheme } from '@rneui/themed/dist/config';
import { StyleSheet } from 'react-native';

export const useTheme = () => useRneuiTheme().theme;

/**
 * Gives a hook for a style sheet. Unlike @rneui's own, which builds one for
 * every mounted component, the sheet is built once for each palette.
 */
export const makeStyles = describe => {
  const sheets = {};
  return function useStyles() {
    const theme = useTheme();
    sheets[theme.mode] ??= StyleSheet.create(describe(theme));
    return sheets[theme.mode];
  };
};
