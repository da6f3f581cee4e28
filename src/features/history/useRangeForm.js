import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getRangeErrorCode, MIN_DATE } from '../../entities/period';
import { parseTypedDate, useFormat } from '../../shared/format';

/** Returns the error code of each field, and of the range once both fields hold a date. */
function validateRange({ from, to }, today) {
  function getDateErrorCode(date) {
    if (!date) return 'invalid';
    if (date < MIN_DATE) return 'tooEarly';
    return date > today ? 'future' : null;
  }

  return {
    from: getDateErrorCode(from),
    to: getDateErrorCode(to),
    range: from && to ? getRangeErrorCode({ from, to }) : null,
  };
}

/** Holds the two dates of the Custom sheet, which the user types or picks on the calendar. */
export function useRangeForm(period, today, onApply) {
  const { t } = useTranslation('history');
  const { formatDate } = useFormat();
  const [showsErrors, setShowsErrors] = useState(false);
  const [texts, setAllTexts] = useState({
    from: formatDate(period.from, 'numeric'),
    to: formatDate(period.to < today ? period.to : today, 'numeric'),
  });

  const range = { from: parseTypedDate(texts.from), to: parseTypedDate(texts.to) };
  const errorCodes = validateRange(range, today);

  function setTexts(changedTexts) {
    setAllTexts({ ...texts, ...changedTexts });
    setShowsErrors(false);
  }

  /** The first tap starts a range, and the next one on or after it ends the range. */
  function pickDate(date) {
    const text = formatDate(date, 'numeric');
    const endsRange = range.from && !range.to && date >= range.from;
    setTexts(endsRange ? { to: text } : { from: text, to: '' });
  }

  function submit() {
    if (Object.values(errorCodes).some(Boolean)) {
      setShowsErrors(true);
    } else {
      onApply(range);
    }
  }

  function getError(name) {
    const code = showsErrors && errorCodes[name];
    return code ? t(`range.errors.${code}`, { minDate: formatDate(MIN_DATE) }) : undefined;
  }

  return { texts, range, setTexts, pickDate, getError, submit };
}
