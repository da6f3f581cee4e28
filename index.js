import { registerRootComponent } from 'expo';

import { App } from './App';
import { cacheAppShell } from './src/shared/storage/appShell';

registerRootComponent(App);

// This fails offline or when storage is refused; the app works without it and the next start retries.
cacheAppShell().catch(() => {});
