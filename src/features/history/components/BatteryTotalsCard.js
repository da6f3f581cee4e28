import { BatteryMediumIcon } from 'phosphor-react-native/src/icons/BatteryMedium';
import { useTranslation } from 'react-i18next';

import { getAllocationState } from '../../../entities/energy';
import { AmountRow } from './AmountRow';
import { AmountsCard } from './AmountsCard';

export function BatteryTotalsCard({ totals }) {
  const { t } = useTranslation('history');
  const { energy } = totals;

  return (
    <AmountsCard
      icon={BatteryMediumIcon}
      tone="success"
      title={t('battery.title')}
      caption={t('overPeriod')}
    >
      <AmountRow name={t('battery.charged')} wh={energy.batteryChargeWh} />
      <AmountRow name={t('battery.discharged')} wh={energy.batteryDischargeWh} />
      <AmountRow
        name={t('battery.surplus')}
        wh={energy.surplusWh}
        allocationState={getAllocationState(totals)}
      />
    </AmountsCard>
  );
}
