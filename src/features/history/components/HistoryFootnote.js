import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../../shared/format';
import { spacing, useTheme } from '../../../shared/theme';
import { Text } from '../../../shared/ui';

export function HistoryFootnote({ totals }) {
  const { t } = useTranslation('history');
  const { formatNumber } = useFormat();
  const { colors } = useTheme();
  const { missingIntervalCount, pendingIntervalCount, readingCount } = totals;

  if (missingIntervalCount === 0 && pendingIntervalCount === 0) {
    return null;
  }
  return (
    <View style={styles.footnote}>
      <InfoIcon aria-hidden size={18} color={colors.textSecondary} />
      <View style={styles.lines}>
        {missingIntervalCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('footnote.missing', {
              count: missingIntervalCount,
              missing: formatNumber(missingIntervalCount),
              expected: formatNumber(missingIntervalCount + readingCount),
            })}
          </Text>
        )}
        {pendingIntervalCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('footnote.pending')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', gap: spacing.sm },
  lines: { flex: 1 },
});
