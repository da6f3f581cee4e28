import { View } from 'react-native';

import { getPeriod } from '../../../entities/period';
import { useFormat } from '../../../shared/format';
import { createStyles, radius, spacing } from '../../../shared/theme';
import { addLocalDays } from '../../../shared/time';
import { Text, Touchable } from '../../../shared/ui';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
// Always six weeks, so that the arrows stay under the finger from month to month.
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];

/** The days of the month that starts on `monthStart`, with `from`..`to` highlighted. */
export function CalendarDays({ monthStart, from, to, today, minDate, maxDate, onSelect }) {
  const { formatDate } = useFormat();
  const styles = useStyles();
  const firstMonday = getPeriod('week', monthStart).from;

  function renderDay(date) {
    if (date.slice(0, 7) !== monthStart.slice(0, 7)) {
      return <View key={date} style={styles.cell} />;
    }
    const isEndpoint = date === from || date === to;
    const isInRange = Boolean(from && to) && from <= date && date <= to;

    return (
      <View
        key={date}
        style={[
          styles.cell,
          isInRange && styles.range,
          date === from && styles.rangeStart,
          date === to && styles.rangeEnd,
        ]}
      >
        <Touchable
          aria-label={formatDate(date, 'weekdayYear')}
          aria-pressed={isEndpoint}
          accessibilityState={{ selected: isEndpoint }}
          disabled={date < minDate || date > maxDate}
          highlight={!isEndpoint}
          onPress={() => onSelect(date)}
          style={[styles.day, date === today && styles.today, isEndpoint && styles.endpoint]}
        >
          <Text weight={isEndpoint ? 'bold' : 'regular'} color={isEndpoint ? 'onButton' : 'text'}>
            {Number(date.slice(8))}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_INDEXES.map((index) => (
          <Text key={index} variant="label" color="textSecondary" style={styles.weekday}>
            {formatDate(addLocalDays(firstMonday, index), 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {WEEK_INDEXES.map((weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {WEEKDAY_INDEXES.map((index) =>
            renderDay(addLocalDays(firstMonday, weekIndex * 7 + index)),
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, textAlign: 'center', paddingBottom: spacing.xs },
  cell: { flex: 1, minHeight: 44 },
  range: { backgroundColor: colors.tint },
  rangeStart: { borderTopLeftRadius: radius.button, borderBottomLeftRadius: radius.button },
  rangeEnd: { borderTopRightRadius: radius.button, borderBottomRightRadius: radius.button },
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.button },
  today: { borderWidth: 1, borderColor: colors.link },
  endpoint: { backgroundColor: colors.button, borderWidth: 0 },
}));
