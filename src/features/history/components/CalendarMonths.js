import { View } from 'react-native';

import { getPeriod } from '../../../entities/period';
import { useFormat } from '../../../shared/format';
import { createStyles, radius, useIsCompact } from '../../../shared/theme';
import { addLocalMonths } from '../../../shared/time';
import { Text, Touchable } from '../../../shared/ui';
import { capitalizeLabel } from '../periodLabels';

const MIN_WIDTH_FOR_FULL_NAMES = 300;

/** The twelve months of the year of `monthStart`. `onSelect` receives a month's first day. */
export function CalendarMonths({ monthStart, minDate, maxDate, onSelect }) {
  const { formatDate } = useFormat();
  const styles = useStyles();
  const nameStyle = useIsCompact(MIN_WIDTH_FOR_FULL_NAMES) ? 'shortMonth' : 'month';
  const yearStart = getPeriod('year', monthStart).from;
  const months = Array.from({ length: 12 }, (_, index) =>
    getPeriod('month', addLocalMonths(yearStart, index)),
  );

  return (
    <View style={styles.grid}>
      {months.map(({ from, to }) => (
        <Touchable
          key={from}
          aria-label={formatDate(from, 'monthYear')}
          disabled={to < minDate || from > maxDate}
          highlight
          onPress={() => onSelect(from)}
          style={[styles.month, from === monthStart && styles.shownMonth]}
        >
          <Text weight="medium" color={from === monthStart ? 'link' : 'text'}>
            {capitalizeLabel(formatDate(from, nameStyle))}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // As tall as the days of a month, so that the sheet keeps its height.
  grid: { minHeight: 300, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'space-around' },
  month: {
    width: '33.33%',
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  shownMonth: { backgroundColor: colors.tint },
}));
