import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../shared/format';
import { Text } from '../../../shared/ui';
import { getComparisonLabel } from '../periodLabels';

// A smaller change rounds to 0 %.
const MIN_CHANGE_RATIO = 0.005;
const ARROW_BY_DIRECTION = { up: '▲', down: '▼' };

/** Shows how `totalField` changed since the previous period, when the server could compare them. */
export function Comparison({ history, totalField }) {
  const { t } = useTranslation('history');
  const format = useFormat();

  const previousWh = history.comparison?.[totalField];
  if (!previousWh) {
    return null;
  }
  const changeRatio = history.totals.energy[totalField] / previousWh - 1;
  const period = getComparisonLabel(history, t, format);
  if (Math.abs(changeRatio) < MIN_CHANGE_RATIO) {
    return (
      <Text variant="caption" color="textSecondary">
        {t('comparison.same', { period })}
      </Text>
    );
  }
  const direction = changeRatio > 0 ? 'up' : 'down';
  const percent = format.formatPercent(Math.abs(changeRatio));
  const change = t('comparison.change', { percent, period });

  // The label replaces the arrow, which a screen reader would announce as a triangle.
  return (
    <Text
      role="img"
      aria-label={t(`comparison.${direction}`, { change })}
      variant="caption"
      color="textSecondary"
    >
      {ARROW_BY_DIRECTION[direction]} {change}
    </Text>
  );
}
