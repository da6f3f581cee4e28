import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isRateProvisional } from '../../../entities/energy';
import { useFormat } from '../../../shared/format';
import { spacing, useTheme } from '../../../shared/theme';
import { Card, Figure, Text } from '../../../shared/ui';
import { ExplanationSheet } from './ExplanationSheet';
import { RateRing } from './RateRing';

const RATE_COLOR_NAMES = { selfConsumption: 'solar', selfSufficiency: 'scheme' };

/** `rateName` is 'selfConsumption' or 'selfSufficiency'. */
export function RateCard({ rateName, totals }) {
  const { t } = useTranslation('history');
  const { formatPercent, formatPercentValue } = useFormat();
  const { colors } = useTheme();
  const [isExplaining, setIsExplaining] = useState(false);

  const rate = totals[`${rateName}Rate`];
  const name = t(`${rateName}.name`);
  const caption = t(`${rateName}.caption`);
  const isProvisional = isRateProvisional(rateName, totals);
  const spokenMark = isProvisional ? `, ${t('provisional.mark')}` : '';
  const provisionalEntry = {
    name: t('provisional.name'),
    explanation: t('provisional.explanation'),
  };

  return (
    <>
      <Card
        aria-label={`${name} ${formatPercent(rate)} ${caption}${spokenMark}`}
        onPress={() => setIsExplaining(true)}
        style={styles.card}
      >
        <View style={styles.value}>
          <RateRing rate={rate} color={colors.series[RATE_COLOR_NAMES[rateName]]} />
          <View>
            <Figure value={formatPercentValue(rate)} unit={rate === null ? undefined : '%'} />
            {isProvisional && (
              <Text variant="small" weight="semibold" color="link" style={styles.mark}>
                {t('provisional.mark')}
              </Text>
            )}
          </View>
        </View>
        <Text variant="label">{name}</Text>
        <Text variant="small" color="textSecondary">
          {caption}
        </Text>
      </Card>
      <ExplanationSheet
        visible={isExplaining}
        title={name}
        introduction={t(`${rateName}.explanation`)}
        entries={isProvisional ? [provisionalEntry] : []}
        onClose={() => setIsExplaining(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 14 },
  value: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    marginBottom: 6,
  },
  mark: { marginTop: -spacing.xs },
});
