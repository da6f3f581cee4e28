import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getApplianceState } from '../../../entities/appliance';
import { spacing } from '../../../shared/theme';
import { Badge, ListCard, ListRow, Text } from '../../../shared/ui';
import { useRecommendedWindow } from '../hooks';
import { APPLIANCE_STATE_ICONS } from './applianceStates';

const TONE_BY_STATE = { good: 'success', marginal: 'warning', wait: 'neutral' };

function StateBadge({ state, tone = TONE_BY_STATE[state] }) {
  const { t } = useTranslation('live');

  return <Badge label={t(`state.${state}`)} icon={APPLIANCE_STATE_ICONS[state]} tone={tone} />;
}

/** One appliance's state. It is grey and dated when the snapshot of `live` is not current. */
export function ApplianceStateBadge({ live, powerW }) {
  const { t } = useTranslation('live');

  if (!live.snapshot) return null;

  const state = getApplianceState(live.snapshot, powerW);
  if (live.isCurrent) return <StateBadge state={state} />;
  return (
    <View style={styles.pastState}>
      <Text variant="small" color="textSecondary" align="right">
        {t('asOf', { time: live.readingTime })}
      </Text>
      <StateBadge state={state} tone="neutral" />
    </View>
  );
}

export function RecommendedWindowText({ appliance }) {
  const recommendedWindow = useRecommendedWindow(appliance);

  if (!recommendedWindow) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {recommendedWindow.label} {recommendedWindow.range}
    </Text>
  );
}

export function ApplianceStateLegend() {
  const { t } = useTranslation('appliances');

  return (
    <ListCard>
      {Object.keys(TONE_BY_STATE).map((state) => (
        <ListRow key={state} title={t(`legend.${state}`)} trailing={<StateBadge state={state} />} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  pastState: { alignItems: 'flex-end', gap: spacing.xs, maxWidth: 96 },
});
