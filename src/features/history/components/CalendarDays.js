import { View } from 'react-native';

import { containsDate, getPeriod } from '../../../entities/period';
import { useFormat } from '../../../shared/format';
import { createStyles, MIN_TARGET_SIZE, radius, spacing } from '../../../shared/theme';
import { addLocalDays } from '../../../shared/time';
import { Text, Touchable } from '../../../shared/ui';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
// Always six weeks, so that the arrows stay under the finger from month to month.
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];

/** The days of the month that starts on `monthStart`, with `from`..`to` highlighted. */
export function CalendarDays({ monthStart, from, to, today, minDate, maxDate, onSelect }) {
  const { formatDate } = useFormat();
  const styles = useStyles();
  const month = getPeriod('month', monthStart);
  const firstMonday = getPeriod('week', monthStart).from;

  function renderDay(date, weekdayIndex) {
    if (!containsDate(month, date)) {
      return <View key={date} style={styles.cell} />;
    }
    const isEndpoint = date === from || date === to;
    const isInRange = Boolean(from && to) && containsDate({ from, to }, date);
    const startsBand = date === from || date === month.from || weekdayIndex === 0;
    const endsBand = date === to || date === month.to || weekdayIndex === 6;

    return (
      <View
        key={date}
        style={[
          styles.cell,
          isInRange && styles.band,
          startsBand && styles.bandStart,
          endsBand && styles.bandEnd,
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
            renderDay(addLocalDays(firstMonday, weekIndex * 7 + index), index),
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  week: { flexDirection: 'row', marginBottom: 2 },
  weekday: { flex: 1, textAlign: 'center', paddingBottom: spacing.xs },
  cell: { flex: 1, minHeight: MIN_TARGET_SIZE },
  band: { backgroundColor: colors.tint },
  bandStart: { borderTopLeftRadius: radius.button, borderBottomLeftRadius: radius.button },
  bandEnd: { borderTopRightRadius: radius.button, borderBottomRightRadius: radius.button },
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.button },
  today: { borderWidth: 1, borderColor: colors.link },
  endpoint: { backgroundColor: colors.button, borderWidth: 0 },
}));
