import { useTheme as useRneuiTheme } from '@rneui/themed/dist/config';
import { StyleSheet } from 'react-native';

export const useTheme = () => useRneuiTheme().theme;

const builders = [];

/** Builds every sheet that has been declared so far, ahead of its first use. */
export const prepareStyles = theme => builders.forEach(build => build(theme));

/**
 * Gives a hook for a style sheet. Unlike @rneui's own, which builds one for
 * every mounted component, the sheet is built once for each palette.
 */
export const makeStyles = describe => {
  const sheets = {};
  const build = theme =>
    (sheets[theme.mode] ??= StyleSheet.create(describe(theme)));

  builders.push(build);
  return function useStyles() {
    return build(useTheme());
  };
};
