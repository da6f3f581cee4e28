import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, useIsCompact } from '../../../shared/theme';
import { Card, Divider, Row, Stack, Text } from '../../../shared/ui';
import { ApplianceStateBadge } from './ApplianceStateBadge';

const STATES = ['good', 'marginal', 'wait'];
const MIN_WIDTH_FOR_TWO_COLUMNS = 320;

export function ApplianceStateLegend() {
  const { t } = useTranslation('appliances');
  const Entry = useIsCompact(MIN_WIDTH_FOR_TWO_COLUMNS) ? Stack : Row;

  return (
    <Card>
      <Stack>
        <Text role="heading" aria-level={2} variant="heading">
          {t('legend.title')}
        </Text>
        {STATES.map((state) => (
          <Entry key={state} gap={spacing.xs}>
            <Row style={styles.badgeColumn}>
              <ApplianceStateBadge state={state} />
            </Row>
            <Text variant="caption" style={styles.explanation}>
              {t(`legend.${state}`)}
            </Text>
          </Entry>
        ))}
        <Divider />
        <Text variant="caption" color="textSecondary">
          {t('legend.footnote')}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  badgeColumn: { minWidth: 100 },
  explanation: { flexShrink: 1 },
});
