import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getApplianceState } from '../../../entities/appliance';
import { spacing } from '../../../shared/theme';
import { Badge, Card, Row, Stack, Text } from '../../../shared/ui';
import { useRecommendedWindow } from '../hooks';
import { APPLIANCE_STATE_ICONS } from './applianceStates';

const TONE_BY_STATE = { good: 'success', marginal: 'warning', wait: 'neutral' };

function StateBadge({ state, tone = TONE_BY_STATE[state] }) {
  const { t } = useTranslation('live');

  return <Badge label={t(`state.${state}`)} icon={APPLIANCE_STATE_ICONS[state]} tone={tone} />;
}

export function CurrentStateBadge({ live, powerW }) {
  return live.isCurrent ? <StateBadge state={getApplianceState(live.snapshot, powerW)} /> : null;
}

/** The state at a stale or offline snapshot: grey and dated, so that it never reads as present. */
export function PastStateLine({ live, powerW }) {
  const { t } = useTranslation('live');

  if (!live.snapshot || live.isCurrent) return null;
  return (
    <Row wrap style={styles.pastState}>
      <StateBadge state={getApplianceState(live.snapshot, powerW)} tone="neutral" />
      <Caption>{t('asOf', { time: live.readingTime })}</Caption>
    </Row>
  );
}

export function RecommendedWindowLine({ appliance }) {
  const recommendedWindow = useRecommendedWindow(appliance);

  if (!recommendedWindow) return null;
  // Two elements, so that a narrow row wraps before the range and not inside it.
  return (
    <Row wrap gap={0}>
      <Caption>{`${recommendedWindow.label}\u00a0`}</Caption>
      <Caption>{recommendedWindow.range}</Caption>
    </Row>
  );
}

export function ApplianceStateLegend() {
  const { t } = useTranslation('appliances');

  return (
    <Card>
      <Stack>
        <Text role="heading" aria-level={2} variant="heading">
          {t('legend.title')}
        </Text>
        {Object.keys(TONE_BY_STATE).map((state) => (
          <Row key={state}>
            <Row style={styles.legendBadge}>
              <StateBadge state={state} />
            </Row>
            <Text color="textSecondary" style={styles.legendText}>
              {t(`legend.${state}`)}
            </Text>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

function Caption(props) {
  return <Text variant="caption" color="textSecondary" {...props} />;
}

const styles = StyleSheet.create({
  pastState: { marginTop: spacing.xs, rowGap: spacing.xs },
  legendBadge: { minWidth: 96 },
  legendText: { flex: 1 },
});
