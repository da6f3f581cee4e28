import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../shared/theme';
import { Banner, Button, Row, Sheet, Stack } from '../../../shared/ui';
import { useRangeForm } from '../useRangeForm';
import { Calendar } from './Calendar';
import { DateInput } from './DateInput';

export function CustomRangeSheet({ period, today, onApply, onClose }) {
  const { t } = useTranslation('history');
  const form = useRangeForm(period, today, (range) => {
    onClose();
    onApply({ type: 'custom', ...range });
  });
  const endInput = useRef(null);
  const rangeError = form.getError('range');

  return (
    <Sheet
      visible
      title={t('range.title')}
      onClose={onClose}
      footer={
        <Stack>
          {rangeError && <Banner tone="danger" message={rangeError} />}
          <Button label={t('range.apply')} onPress={form.submit} />
        </Stack>
      }
    >
      <Row gap={spacing.md} align="flex-start">
        <DateInput
          label={t('range.from')}
          value={form.texts.from}
          error={form.getError('from')}
          onChangeText={(from) => form.setTexts({ from })}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => endInput.current.focus()}
          style={styles.field}
        />
        <DateInput
          ref={endInput}
          label={t('range.to')}
          value={form.texts.to}
          error={form.getError('to')}
          onChangeText={(to) => form.setTexts({ to })}
          returnKeyType="done"
          onSubmitEditing={form.submit}
          style={styles.field}
        />
      </Row>
      <Calendar
        {...form.range}
        initialDate={period.from}
        maxDate={today}
        onSelect={form.pickDate}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
