import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../shared/format';
import { Text } from '../../../shared/ui';
import { getComparisonLabel } from '../periodLabels';

/** Shows how `totalField` changed since the previous period, when the server could compare them. */
export function Comparison({ history, totalField }) {
  const { t } = useTranslation('history');
  const format = useFormat();

  const previousWh = history.comparison?.[totalField];
  if (!previousWh) {
    return null;
  }
  const change = history.totals.energy[totalField] / previousWh - 1;
  const values = {
    percent: format.formatPercent(Math.abs(change)),
    period: getComparisonLabel(history, t, format),
  };
  const direction = Math.abs(change) < 0.005 ? 'same' : change > 0 ? 'up' : 'down';

  return (
    <Text variant="caption" color="textSecondary" align="right">
      {t(`comparison.${direction}`, values)}
    </Text>
  );
}
