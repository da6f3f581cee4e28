import { AcceptInviteScreen } from '../screens/AcceptInviteScreen';
import { AppliancesScreen } from '../screens/AppliancesScreen';
import { ForgotPasswordScreen } from '../screens/ForgotPasswordScreen';
import { GroupDetailScreen } from '../screens/GroupDetailScreen';
import { GroupsScreen } from '../screens/GroupsScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { HomeDetailScreen } from '../screens/HomeDetailScreen';
import { HomeFormScreen } from '../screens/HomeFormScreen';
import { HomeNowScreen } from '../screens/HomeNowScreen';
import { ManageHomesScreen } from '../screens/ManageHomesScreen';
import { OverviewScreen } from '../screens/OverviewScreen';
import { PasteHomesScreen } from '../screens/PasteHomesScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { SchemeChartsScreen } from '../screens/SchemeChartsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SignInScreen } from '../screens/SignInScreen';

/**
 * Every screen of the app. `path` is relative to /app/. `access` is who may open it: `guest`
 * (signed out), `tenant`, `operator`, `user` (either role) or `public` (anyone).
 */
export const ROUTES = [
  { name: 'HomeNow', path: 'now', component: HomeNowScreen, access: 'tenant' },
  { name: 'SignIn', path: 'sign-in', component: SignInScreen, access: 'guest' },
  {
    name: 'ForgotPassword',
    path: 'forgot-password',
    component: ForgotPasswordScreen,
    access: 'guest',
  },
  {
    name: 'ResetPassword',
    path: 'reset-password',
    component: ResetPasswordScreen,
    access: 'public',
  },
  { name: 'AcceptInvite', path: 'accept-invite', component: AcceptInviteScreen, access: 'public' },
  { name: 'Privacy', path: 'privacy', component: PrivacyScreen, access: 'public' },
  { name: 'Settings', path: 'settings', component: SettingsScreen, access: 'user' },
  { name: 'Appliances', path: 'appliances', component: AppliancesScreen, access: 'tenant' },
  { name: 'History', path: 'history', component: HistoryScreen, access: 'tenant' },
  {
    name: 'SchemeCharts',
    path: 'overview/charts',
    component: SchemeChartsScreen,
    access: 'operator',
  },
  { name: 'ManageHomes', path: 'manage-homes', component: ManageHomesScreen, access: 'operator' },
  { name: 'HomeForm', path: 'manage-homes/form', component: HomeFormScreen, access: 'operator' },
  {
    name: 'PasteHomes',
    path: 'manage-homes/paste',
    component: PasteHomesScreen,
    access: 'operator',
  },
  { name: 'Overview', path: 'overview', component: OverviewScreen, access: 'operator' },
  { name: 'HomeDetail', path: 'homes/:homeId', component: HomeDetailScreen, access: 'operator' },
  { name: 'Groups', path: 'groups', component: GroupsScreen, access: 'operator' },
  {
    name: 'GroupDetail',
    path: 'groups/:groupId',
    component: GroupDetailScreen,
    access: 'operator',
  },
];
