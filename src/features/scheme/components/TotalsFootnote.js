import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAllocationState } from '../../../entities/energy';
import { useTheme } from '../../../shared/theme';
import { Text } from '../../../shared/ui';

/** Says what `totals` lack: allocations, readings, or both. Renders nothing when they are complete. */
export const TotalsFootnote = memo(function TotalsFootnote({ totals, style }) {
  const { t } = useTranslation('scheme');
  const { colors } = useTheme();
  const allocationState = getAllocationState(totals);
  const awaitsAllocation = allocationState !== 'complete';
  const count = totals.missingIntervalCount;

  if (!awaitsAllocation && count === 0) {
    return null;
  }
  return (
    <View style={[styles.notes, style]}>
      {awaitsAllocation ? (
        <Note icon={ClockIcon} iconColor={colors.link} text={t(`footnote.${allocationState}`)} />
      ) : null}
      {count > 0 ? (
        <Note
          icon={InfoIcon}
          iconColor={colors.textSecondary}
          text={t('footnote.missing', { count })}
        />
      ) : null}
    </View>
  );
});

function Note({ icon: Icon, iconColor, text }) {
  return (
    <View style={styles.note}>
      <Icon aria-hidden size={14} weight="bold" color={iconColor} style={styles.icon} />
      <Text variant="small" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: 2 },
  note: { flexDirection: 'row', gap: 6 },
  icon: { flexShrink: 0, marginTop: 1 },
  text: { flexShrink: 1 },
});
