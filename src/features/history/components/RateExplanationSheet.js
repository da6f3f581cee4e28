import { useTranslation } from 'react-i18next';

import { getRateTerms, isRateProvisional } from '../../../entities/energy';
import { useFormat } from '../../../shared/format';
import { ExplanationSheet } from './ExplanationSheet';

/** Defines the rate, then gives the two amounts of `totals` that it divides. */
export function RateExplanationSheet({ rateName, totals, onClose }) {
  const { t } = useTranslation('history');
  const { formatKWh } = useFormat();
  const { partWh, totalWh } = getRateTerms(rateName, totals.energy);

  const entries = [
    {
      name: t('overPeriod'),
      explanation:
        totalWh === 0
          ? t(`${rateName}.noRate`)
          : t(`${rateName}.terms`, { part: formatKWh(partWh), total: formatKWh(totalWh) }),
    },
  ];
  if (isRateProvisional(rateName, totals)) {
    entries.push({ name: t('provisional.name'), explanation: t('provisional.explanation') });
  }

  return (
    <ExplanationSheet
      visible
      title={t(`${rateName}.name`)}
      introduction={t(`${rateName}.explanation`)}
      entries={entries}
      onClose={onClose}
    />
  );
}
