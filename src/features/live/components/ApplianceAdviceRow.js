import { useTranslation } from 'react-i18next';

import { getApplianceState } from '../../../entities/appliance';
import { Text } from '../../../shared/ui';
import { ApplianceRow } from '../../appliances/components/ApplianceRow';
import { useRecommendedWindow } from '../useRecommendedWindow';
import { ApplianceStateBadge } from './ApplianceStateBadge';

/** An appliance's row, with its state at the newest snapshot and its recommended window. */
export function ApplianceAdviceRow({ appliance, live, surplusProfileW, onPress }) {
  const { t } = useTranslation('live');
  const { snapshot, isCurrent, now, readingTimeParams } = live;
  const recommendedWindow = useRecommendedWindow({ appliance, surplusProfileW, now });
  const state = snapshot && getApplianceState(snapshot, appliance.powerW);

  return (
    <ApplianceRow
      appliance={appliance}
      badge={state && <ApplianceStateBadge state={state} isCurrent={isCurrent} />}
      badgeCaption={state && !isCurrent && t('asOf', readingTimeParams)}
      onPress={onPress}
    >
      {recommendedWindow && (
        <Text variant="small" color="textSecondary">
          {`${recommendedWindow.label} ${recommendedWindow.range}`}
        </Text>
      )}
    </ApplianceRow>
  );
}
