import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsWide } from '../../../shared/theme';
import { useNow } from '../../../shared/time';
import { Card, Row, Text } from '../../../shared/ui';
import { useHomeFormat } from '../useHomeFormat';

export function HomeDetailsCard({ home }) {
  const { t } = useTranslation('homes');
  const { formatLastReading, formatPeakPower, formatStorage } = useHomeFormat();
  const isWide = useIsWide();
  const now = useNow();

  const details = {
    meterId: home.meterId,
    groupName: home.groupName ?? t('noGroup'),
    lastReadingAt: formatLastReading(home, now),
    peakKWp: formatPeakPower(home.peakKWp),
    storage: formatStorage(home),
  };

  return (
    <Card style={[styles.card, isWide && styles.wideCard]}>
      <Text role="heading" aria-level={2} variant="heading">
        {t('details')}
      </Text>
      <Row wrap align="flex-start" gap={spacing.md}>
        {Object.entries(details).map(([name, value]) => (
          <View key={name} style={styles.detail}>
            <Text variant="caption" color="textSecondary">
              {t(`fields.${name}`)}
            </Text>
            <Text selectable weight="semibold">
              {value}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  wideCard: { flexGrow: 1 },
  detail: { minWidth: 150, maxWidth: '100%' },
});
