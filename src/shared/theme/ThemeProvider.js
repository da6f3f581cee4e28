import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from './tokens';

const ThemeContext = createContext(lightTheme);

/** @param {{ preference?: 'auto' | 'light' | 'dark' }} props */
export function ThemeProvider({ preference = 'auto', children }) {
  const systemScheme = useColorScheme();
  const scheme = preference === 'auto' ? systemScheme : preference;

  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}
