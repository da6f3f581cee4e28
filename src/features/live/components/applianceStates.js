import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';

export const APPLIANCE_STATE_ICONS = {
  good: CheckIcon,
  marginal: CloudSunIcon,
  wait: HourglassIcon,
};
