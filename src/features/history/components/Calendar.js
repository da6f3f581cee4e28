import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { clampDate, getPeriod, MIN_DATE } from '../../../entities/period';
import { useFormat } from '../../../shared/format';
import { radius, spacing, useTheme } from '../../../shared/theme';
import { addLocalMonths, useToday } from '../../../shared/time';
import { Stack, Text, Touchable } from '../../../shared/ui';
import { getPeriodLabel } from '../periodLabels';
import { CalendarDays } from './CalendarDays';
import { CalendarMonths } from './CalendarMonths';
import { Stepper } from './Stepper';

const MAX_DATE = '2099-12-31';

/**
 * Highlights the local date `from`, or the range `from`..`to`. It opens on `initialDate`; its title
 * switches to a grid of months, where the arrows move by year.
 */
export function Calendar({
  from,
  to,
  initialDate,
  minDate = MIN_DATE,
  maxDate = MAX_DATE,
  onSelect,
}) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const { colors } = useTheme();
  const today = useToday();

  function getMonthStart(date) {
    return getPeriod('month', clampDate(date, minDate, maxDate)).from;
  }

  const [monthStart, setMonthStart] = useState(() => getMonthStart(initialDate || today));
  const [pageType, setPageType] = useState('month');
  const isYearPage = pageType === 'year';
  const page = getPeriod(pageType, monthStart);
  const pageLabel = getPeriodLabel(page, today, format);
  const CaretIcon = isYearPage ? CaretUpIcon : CaretDownIcon;

  function stepPage(direction) {
    const monthCount = isYearPage ? 12 : 1;
    setMonthStart(getMonthStart(addLocalMonths(monthStart, direction * monthCount)));
  }

  function showMonth(date) {
    setMonthStart(date);
    setPageType('month');
  }

  return (
    <Stack gap={spacing.sm}>
      <Stepper
        previousLabel={t(`calendar.${pageType}.previous`)}
        nextLabel={t(`calendar.${pageType}.next`)}
        hasPrevious={page.from > minDate}
        hasNext={page.to < maxDate}
        onStep={stepPage}
      >
        <Touchable
          aria-label={`${pageLabel}, ${t('calendar.chooseMonth')}`}
          aria-expanded={isYearPage}
          highlight
          onPress={() => setPageType(isYearPage ? 'month' : 'year')}
          style={styles.title}
        >
          <Text variant="subheading" weight="bold" align="center" style={styles.titleText}>
            {pageLabel}
          </Text>
          <CaretIcon aria-hidden size={16} weight="bold" color={colors.link} />
        </Touchable>
      </Stepper>
      {isYearPage ? (
        <CalendarMonths
          monthStart={monthStart}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={showMonth}
        />
      ) : (
        <CalendarDays
          monthStart={monthStart}
          from={from}
          to={to}
          today={today}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={onSelect}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
  },
  titleText: { flexShrink: 1 },
});
