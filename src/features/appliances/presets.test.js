import { PlugIcon } from 'phosphor-react-native/src/icons/Plug';

import { i18n } from '../../shared/i18n';
import { getApplianceIcon, PRESETS } from './presets';

describe.each(['en', 'fr'])('in %s', (lng) => {
  test.each(PRESETS)('the name of $key gives its icon', ({ key, icon }) => {
    expect(getApplianceIcon(i18n.t(`appliances:presets.${key}`, { lng }))).toBe(icon);
  });
});

test('an unknown name gives the plug icon', () => {
  expect(getApplianceIcon('Aquarium')).toBe(PlugIcon);
});
