import { useTranslation } from 'react-i18next';

import { canDrillDown } from '../../../entities/period';
import { CHARTS } from '../chart/bars';
import { ExplanationSheet } from './ExplanationSheet';
import { SeriesSwatch } from './SeriesSwatch';

export function ChartExplanationSheet({ chartName, seriesKeys, level, onClose }) {
  const { t } = useTranslation('history');
  const { rateName } = CHARTS[chartName];

  const entries = [
    ...seriesKeys.map((key) => ({
      name: t(`series.${key}`),
      explanation: t(`seriesExplanation.${key}`),
      marker: <SeriesSwatch seriesKey={key} />,
    })),
    { name: t(`${rateName}.name`), explanation: t(`${rateName}.explanation`) },
    {
      name: t('usage.name'),
      explanation: t(canDrillDown(level) ? 'usage.drillDown' : 'usage.read'),
    },
  ];

  return (
    <ExplanationSheet
      visible
      title={t(`${chartName}.title`)}
      introduction={t(`${chartName}.explanation`)}
      entries={entries}
      onClose={onClose}
    />
  );
}
