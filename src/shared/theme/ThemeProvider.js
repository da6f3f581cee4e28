import { createContext, useContext, useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { darkTheme, lightTheme } from './tokens';

const ThemeContext = createContext(lightTheme);

function subscribeToAppearance(onChange) {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

/** @param {{ preference?: 'auto' | 'light' | 'dark' }} props */
export function ThemeProvider({ preference = 'auto', children }) {
  // react-native-web's useColorScheme misses a change that coincides with a render.
  const systemScheme = useSyncExternalStore(subscribeToAppearance, Appearance.getColorScheme);
  const scheme = preference === 'auto' ? systemScheme : preference;

  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}
