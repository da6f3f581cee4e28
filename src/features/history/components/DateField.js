import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { parseTypedDate, useFormat } from '../../../shared/format';
import { IconButton, Stack, useScrollSheetToEnd } from '../../../shared/ui';
import { Calendar } from './Calendar';
import { DateInput } from './DateInput';

/**
 * One date, typed or picked. `onChange` receives a local date, or null while the text is not one.
 * `minDate` limits the calendar; the form validates a typed date.
 */
export function DateField({ label, value, onChange, minDate, error }) {
  const { t } = useTranslation('history');
  const { formatDate } = useFormat();
  const scrollSheetToEnd = useScrollSheetToEnd();
  const [typedText, setTypedText] = useState('');
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const showsTypedText = !value || parseTypedDate(typedText) === value;

  function typeDate(text) {
    setTypedText(text);
    onChange(parseTypedDate(text));
  }

  function pickDate(date) {
    setIsCalendarOpen(false);
    onChange(date);
  }

  return (
    <Stack>
      <DateInput
        label={label}
        value={showsTypedText ? typedText : formatDate(value, 'numeric')}
        onChangeText={typeDate}
        error={error}
        trailing={
          <IconButton
            variant="plain"
            icon={CalendarBlankIcon}
            label={t(isCalendarOpen ? 'calendar.hide' : 'calendar.show')}
            onPress={() => setIsCalendarOpen(!isCalendarOpen)}
          />
        }
      />
      {/* The key reopens the calendar on the month of a typed date. */}
      {isCalendarOpen && (
        <View onLayout={scrollSheetToEnd}>
          <Calendar
            key={value}
            from={value}
            initialDate={value}
            minDate={minDate}
            onSelect={pickDate}
          />
        </View>
      )}
    </Stack>
  );
}
