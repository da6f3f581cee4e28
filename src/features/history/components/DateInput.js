import { useTranslation } from 'react-i18next';

import { parseTypedDate } from '../../../shared/format';
import { TextField } from '../../../shared/ui';

/** A phone's number pad has no slash, so one is inserted before the month and the year. */
function insertSlashes(text) {
  return text.replace(/^(\d{2})(\d)/, '$1/$2').replace(/^(\d{1,2}\/\d{2})(\d)/, '$1/$2');
}

/** A TextField for the text that parseTypedDate reads. `onDateTyped` receives each valid date. */
export function DateInput({ onChangeText, onDateTyped, ...props }) {
  const { t } = useTranslation('history');

  function changeText(typedText) {
    const text = insertSlashes(typedText);
    const date = parseTypedDate(text);
    onChangeText(text);
    if (date) {
      onDateTyped?.(date);
    }
  }

  return (
    <TextField
      placeholder={t('calendar.placeholder')}
      inputMode="numeric"
      autoComplete="off"
      maxLength={10}
      selectTextOnFocus
      onChangeText={changeText}
      {...props}
    />
  );
}
