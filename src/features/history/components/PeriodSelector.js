import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  changePeriodType,
  hasNextPeriod,
  hasPreviousPeriod,
  MIN_DATE,
  PERIOD_TYPES,
  shiftPeriod,
} from '../../../entities/period';
import { useFormat } from '../../../shared/format';
import { spacing, useIsExtraWide } from '../../../shared/theme';
import { SegmentedControl, Text } from '../../../shared/ui';
import { getPeriodLabel } from '../periodLabels';
import { useOpenRangeSheet } from './RangeSheetHost';
import { Stepper } from './Stepper';

/**
 * Takes the result of usePeriod. `minDate` limits the previous arrow and the calendar, and
 * `isInline` lays the selector out in one row for a wide header.
 */
export const PeriodSelector = memo(function PeriodSelector({
  period,
  today,
  setPeriod,
  minDate,
  isInline = false,
}) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const openRangeSheet = useOpenRangeSheet();
  const isExtraWide = useIsExtraWide();
  const firstDate = minDate ?? MIN_DATE;

  function selectType(type) {
    if (type === 'custom') {
      openRangeSheet({ period, today, minDate: firstDate, onApply: setPeriod });
    } else {
      setPeriod(changePeriodType(period, type, today, firstDate));
    }
  }

  return (
    <View style={isInline ? styles.inline : styles.stacked}>
      <SegmentedControl
        label={t('period.label')}
        options={PERIOD_TYPES.map((type) => ({ value: type, label: t(`period.${type}`) }))}
        value={period.type}
        onChange={selectType}
        style={isInline && (isExtraWide ? styles.extraWideTypes : styles.wideTypes)}
      />
      <Stepper
        previousLabel={t('period.previous')}
        nextLabel={t('period.next')}
        hasPrevious={hasPreviousPeriod(period, firstDate)}
        hasNext={hasNextPeriod(period, today)}
        onStep={(direction) => setPeriod(shiftPeriod(period, direction))}
        style={isInline && (isExtraWide ? styles.extraWideStepper : styles.wideStepper)}
      >
        <Text variant="subheading" weight="bold" align="center" aria-live="polite">
          {getPeriodLabel(period, today, format)}
        </Text>
      </Stepper>
    </View>
  );
});

const styles = StyleSheet.create({
  stacked: { gap: spacing.md },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wideTypes: { width: 340 },
  wideStepper: { width: 250 },
  extraWideTypes: { width: 380 },
  extraWideStepper: { width: 310 },
});
