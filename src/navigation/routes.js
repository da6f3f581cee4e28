import { AppliancesScreen } from '../screens/AppliancesScreen';

/**
 * Every screen of the app. `path` is relative to /app/. `access` is who may open it: `guest`
 * (signed out), `tenant`, `operator`, `user` (either role) or `public` (anyone).
 */
export const ROUTES = [
  { name: 'Appliances', path: 'appliances', component: AppliancesScreen, access: 'tenant' },
];
