import { useTranslation } from 'react-i18next';

import { BATTERY_BONUS_W, hasBatteryBonus } from '../../../entities/appliance';
import { useFormat } from '../../../shared/format';
import { Text } from '../../../shared/ui';

/** Renders nothing unless BATTERY_BONUS_W is part of the snapshot's available surplus. */
export function BatteryBonusCaption({ snapshot, ...textProps }) {
  const { t } = useTranslation('live');
  const { formatKW } = useFormat();

  if (!hasBatteryBonus(snapshot)) return null;
  return (
    <Text variant="small" {...textProps}>
      {t('figures.batteryBonus', { power: formatKW(BATTERY_BONUS_W) })}
    </Text>
  );
}
