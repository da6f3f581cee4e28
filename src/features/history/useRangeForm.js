import { useTranslation } from 'react-i18next';

import { clampDate, getRangeErrorCode, MIN_DATE } from '../../entities/period';
import { parseTypedDate, useFormat } from '../../shared/format';
import { useForm } from '../../shared/ui';

function parseRange(texts) {
  return { from: parseTypedDate(texts.from), to: parseTypedDate(texts.to) };
}

function getDateErrorCode(date, today) {
  if (!date) return 'invalid';
  if (date < MIN_DATE) return 'tooEarly';
  return date > today ? 'future' : null;
}

/** Holds the two dates of the Custom sheet, which the user types or picks on the calendar. */
export function useRangeForm({ period, today, minDate, onSubmit }) {
  const { t } = useTranslation('history');
  const { formatDate } = useFormat();

  function formatInitialDate(date) {
    return formatDate(clampDate(date, minDate, today), 'numeric');
  }

  function getMessage(errorCode) {
    return (
      errorCode && t(`range.errors.${errorCode}`, { minDate: formatDate(MIN_DATE, 'numeric') })
    );
  }

  function validate(texts) {
    const { from, to } = parseRange(texts);
    const rangeErrorCode = from && to && getRangeErrorCode({ from, to });
    if (rangeErrorCode) {
      return { range: getMessage(rangeErrorCode) };
    }
    return {
      from: getMessage(getDateErrorCode(from, today)),
      to: getMessage(getDateErrorCode(to, today)),
    };
  }

  const form = useForm({
    initialValues: { from: formatInitialDate(period.from), to: formatInitialDate(period.to) },
    validate,
    onSubmit: (texts) => onSubmit({ type: 'custom', ...parseRange(texts) }),
  });
  const range = parseRange(form.values);

  /** The first tap starts a range, and the next one on or after it ends the range. */
  function pickDate(date) {
    const text = formatDate(date, 'numeric');
    const endsRange = range.from && !range.to && date >= range.from;
    // The end date is empty between the two taps, which is not an error.
    form.hideValidationErrors();
    form.setValues(endsRange ? { to: text } : { from: text, to: '' });
  }

  return { ...form, range, pickDate };
}
