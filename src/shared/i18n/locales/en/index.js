import appliances from './appliances.json';
import auth from './auth.json';
import connectivity from './connectivity.json';
import errors from './errors.json';
import format from './format.json';
import groups from './groups.json';
import history from './history.json';
import homes from './homes.json';
import live from './live.json';
import navigation from './navigation.json';
import scheme from './scheme.json';
import settings from './settings.json';
import ui from './ui.json';

export const en = {
  appliances,
  auth,
  connectivity,
  errors,
  format,
  groups,
  history,
  homes,
  live,
  navigation,
  scheme,
  settings,
  ui,
};
