import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';

import { RootNavigator } from './src/navigation/RootNavigator';
import { fontAssets } from './src/shared/theme';
import { AppProviders } from './src/store/AppProviders';
import { createAppStore } from './src/store/createAppStore';

SplashScreen.preventAutoHideAsync();

const { store, persistor } = createAppStore();

export function App() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  // After a font error the app still opens, with the system font.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <AppProviders store={store} persistor={persistor} onLayout={SplashScreen.hide}>
      <RootNavigator />
    </AppProviders>
  );
}
