import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';
import { darkTheme, lightTheme } from './tokens';

/** Builds one StyleSheet per theme and returns a hook that selects the active one. */
export function createStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
