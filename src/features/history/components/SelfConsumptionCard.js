import { SolarRoofIcon } from 'phosphor-react-native/src/icons/SolarRoof';
import { useTranslation } from 'react-i18next';

import { getAllocationState, getDirectSelfConsumptionWh } from '../../../entities/energy';
import { AmountRow } from './AmountRow';
import { AmountsCard } from './AmountsCard';

export function SelfConsumptionCard({ totals }) {
  const { t } = useTranslation('history');

  return (
    <AmountsCard
      icon={SolarRoofIcon}
      tone="warning"
      title={t('solarUse.title')}
      caption={t('solarUse.caption')}
    >
      <AmountRow
        seriesKey="directSolar"
        name={t('solarUse.direct')}
        wh={getDirectSelfConsumptionWh(totals.energy)}
      />
      <AmountRow
        seriesKey="schemeShare"
        name={t('solarUse.indirect')}
        wh={totals.energy.sharedReceivedWh}
        allocationState={getAllocationState(totals)}
      />
    </AmountsCard>
  );
}
