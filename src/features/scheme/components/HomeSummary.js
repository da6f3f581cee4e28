import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../../shared/format';
import { spacing, useIsCompact } from '../../../shared/theme';
import { ProgressBar, Text } from '../../../shared/ui';
import { HomeLabel } from '../../homes/components/HomeLabel';
import { useHomeFormat } from '../../homes/useHomeFormat';
import { CompactHomeBadge, HomeBadges } from './HomeBadges';

const MIN_WIDTH_FOR_INLINE_BADGE = 375;
const MIN_WIDTH_FOR_FULL_BADGES = 700;

/** Returns the value that `sortKey` sorts by when the row shows it nowhere else; else the group. */
function useSortDetailText(home, sortKey) {
  const { t } = useTranslation('scheme');
  const { formatKWh } = useFormat();

  switch (sortKey) {
    case 'production':
      return home.totals.energy && formatKWh(home.totals.energy.productionWh);
    case 'tenant':
      return t(`tenantAccess.${home.tenantAccess}`);
    default:
      return home.groupName;
  }
}

/** A home in the phone layout. On a small screen or with a large font, its badges go below. */
export const HomeSummary = memo(function HomeSummary({ home, sortKey, now }) {
  const { formatPercent } = useFormat();
  const { formatLastReading } = useHomeFormat();
  const hasInlineBadge = !useIsCompact(MIN_WIDTH_FOR_INLINE_BADGE);
  const InlineBadges = useIsCompact(MIN_WIDTH_FOR_FULL_BADGES) ? CompactHomeBadge : HomeBadges;
  const detail = useSortDetailText(home, sortKey);
  const rate = home.totals.selfConsumptionRate;

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <HomeLabel home={home} variant="subheading" />
          <Text variant="caption" color="textSecondary">
            {[detail, formatLastReading(home, now)].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {hasInlineBadge ? <InlineBadges home={home} /> : null}
        <View style={styles.rate}>
          <Text variant="subheading" style={styles.percent}>
            {formatPercent(rate)}
          </Text>
          <ProgressBar value={rate} height={6} />
        </View>
      </View>
      {hasInlineBadge ? null : <HomeBadges home={home} />}
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { gap: 6, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  rate: { minWidth: 50, gap: spacing.xs, paddingBottom: spacing.xs },
  percent: { textAlign: 'right' },
});
