import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isRateProvisional } from '../../../entities/energy';
import { useFormat } from '../../../shared/format';
import { spacing, useIsWide, useTheme } from '../../../shared/theme';
import { Card, Figure, Text } from '../../../shared/ui';
import { RateExplanationSheet } from './RateExplanationSheet';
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

  const ring = <RateRing rate={rate} color={colors.series[RATE_COLOR_NAMES[rateName]]} />;
  const value = (
    <View style={isRow && styles.rowValue}>
      <Figure value={formatPercentValue(rate)} unit={rate === null ? undefined : '%'} />
      {isProvisional && (
        <Text
          variant="small"
          weight="semibold"
          color="link"
          style={[styles.mark, !isRow && styles.tileMark]}
        >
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
        style={[isRow ? styles.rowCard : styles.tileCard, isWide && styles.wideCard]}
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
      {isExplaining && (
        <RateExplanationSheet
          rateName={rateName}
          totals={totals}
          onClose={() => setIsExplaining(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tileCard: { flexGrow: 1, padding: 14 },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.md,
  },
  rowCard: {
    flexGrow: 1,
    minHeight: 76,
    padding: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 10,
  },
  wideCard: { paddingHorizontal: spacing.lg, columnGap: spacing.md },
  rowTitles: { flex: 1 },
  rowValue: { alignItems: 'flex-end' },
  mark: { marginTop: -spacing.xs },
  // Cancels the mark's height, so that the figures of both tiles stay level.
  tileMark: { marginBottom: -spacing.md },
});
