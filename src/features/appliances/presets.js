import { CarIcon } from 'phosphor-react-native/src/icons/Car';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { ForkKnifeIcon } from 'phosphor-react-native/src/icons/ForkKnife';
import { OvenIcon } from 'phosphor-react-native/src/icons/Oven';
import { PlugIcon } from 'phosphor-react-native/src/icons/Plug';
import { TShirtIcon } from 'phosphor-react-native/src/icons/TShirt';
import { WashingMachineIcon } from 'phosphor-react-native/src/icons/WashingMachine';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';

/** Common appliances. `namePattern` recognises one from its English or French name. */
export const PRESETS = [
  {
    key: 'washingMachine',
    powerW: 2000,
    cycleMin: 90,
    icon: WashingMachineIcon,
    namePattern: /\bwash|lave.linge|à laver|lessive/i,
  },
  {
    key: 'dishwasher',
    powerW: 1200,
    cycleMin: 120,
    icon: ForkKnifeIcon,
    namePattern: /dish|vaisselle/i,
  },
  { key: 'dryer', powerW: 2500, cycleMin: 120, icon: WindIcon, namePattern: /dr[yi]er|s[èe]che/i },
  { key: 'oven', powerW: 2500, cycleMin: 45, icon: OvenIcon, namePattern: /\boven\b|\bfour\b/i },
  {
    key: 'waterHeater',
    powerW: 2200,
    cycleMin: 180,
    icon: DropIcon,
    namePattern: /water|boiler|chauffe.eau|cumulus|ballon/i,
  },
  {
    key: 'carCharger',
    powerW: 2300,
    cycleMin: 240,
    icon: CarIcon,
    namePattern: /\bcar\b|voiture/i,
  },
  { key: 'iron', powerW: 1800, cycleMin: 30, icon: TShirtIcon, namePattern: /\biron|repass/i },
];

export function getApplianceIcon(name) {
  return PRESETS.find(({ namePattern }) => namePattern.test(name))?.icon ?? PlugIcon;
}
