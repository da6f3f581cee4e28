import { createElement } from 'react';

import { getApplianceIcon } from '../presets';

export function ApplianceIcon({ name, ...iconProps }) {
  return createElement(getApplianceIcon(name), iconProps);
}
