import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { spacing } from '../../../shared/theme';
import { Banner, Button, Row, Sheet } from '../../../shared/ui';
import { useRangeForm } from '../useRangeForm';
import { Calendar } from './Calendar';
import { DateInput } from './DateInput';

// At the default font size. Two fields that do not fit side by side wrap.
const MIN_FIELD_WIDTH = 128;

/** `onApply` receives a custom period. The calendar offers the days from `minDate` to `today`. */
export function CustomRangeSheet({ period, today, minDate, onApply, onClose }) {
  const { t } = useTranslation('history');
  const { fontScale } = useWindowDimensions();
  const form = useRangeForm({ period, today, minDate, onSubmit: applyRange });
  const [lastTypedDate, setLastTypedDate] = useState(null);
  const fieldStyle = { flex: 1, minWidth: MIN_FIELD_WIDTH * fontScale };

  function applyRange(customPeriod) {
    onClose();
    onApply(customPeriod);
  }

  return (
    <Sheet
      visible
      title={t('range.title')}
      onClose={onClose}
      footer={
        <>
          {form.errors.range && <Banner tone="danger" message={form.errors.range} />}
          <Button label={t('range.apply')} onPress={form.submit} />
        </>
      }
    >
      <Row wrap gap={spacing.md} align="flex-start">
        <DateInput
          label={t('range.from')}
          {...form.getFieldProps('from', 'to')}
          onDateTyped={setLastTypedDate}
          style={fieldStyle}
        />
        <DateInput
          label={t('range.to')}
          {...form.getFieldProps('to')}
          onDateTyped={setLastTypedDate}
          style={fieldStyle}
        />
      </Row>
      {/* The key reopens the calendar on the month of each typed date. */}
      <Calendar
        key={lastTypedDate}
        {...form.range}
        initialDate={lastTypedDate ?? period.from}
        minDate={minDate}
        maxDate={today}
        onSelect={form.pickDate}
      />
    </Sheet>
  );
}
