import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isRateProvisional } from '../../../entities/energy';
import { useFormat } from '../../../shared/format';
import { spacing, useIsWide, useTheme } from '../../../shared/theme';
import { Card, Figure, Text } from '../../../shared/ui';
import { ExplanationSheet } from './ExplanationSheet';
import { RateRing } from './RateRing';

const RATE_COLOR_NAMES = { selfConsumption: 'solar', selfSufficiency: 'scheme' };

/** `rateName` is 'selfConsumption' or 'selfSufficiency'. `isRow` lays the card out on one line. */
export function RateCard({ rateName, totals, isRow }) {
  const { t } = useTranslation('history');
  const { formatPercent, formatPercentValue } = useFormat();
  const { colors } = useTheme();
  const isWide = useIsWide();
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

  const ring = <RateRing rate={rate} color={colors.series[RATE_COLOR_NAMES[rateName]]} />;
  const value = (
    <View style={isRow && styles.rowValue}>
      <Figure value={formatPercentValue(rate)} unit={rate === null ? undefined : '%'} />
      {isProvisional && (
        <Text variant="small" weight="semibold" color="link" style={styles.mark}>
          {t('provisional.mark')}
        </Text>
      )}
    </View>
  );
  const titles = (
    <View style={isRow && styles.rowTitles}>
      <Text variant={isWide ? 'subheading' : 'label'}>{name}</Text>
      <Text variant={isWide ? 'caption' : 'small'} color="textSecondary">
        {caption}
      </Text>
    </View>
  );

  return (
    <>
      <Card
        aria-label={`${name} ${formatPercent(rate)} ${caption}${spokenMark}`}
        onPress={() => setIsExplaining(true)}
        style={[isRow ? styles.rowCard : styles.card, isWide && styles.wideCard]}
      >
        {isRow ? (
          <>
            {ring}
            {titles}
            {value}
          </>
        ) : (
          <>
            <View style={styles.top}>
              {ring}
              {value}
            </View>
            {titles}
          </>
        )}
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
  top: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  rowCard: {
    flexGrow: 1,
    minHeight: 76,
    padding: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 10,
  },
  wideCard: { paddingHorizontal: spacing.lg },
  rowTitles: { flex: 1, minWidth: '45%' },
  rowValue: { alignItems: 'flex-end' },
  mark: { marginTop: -spacing.xs },
});
