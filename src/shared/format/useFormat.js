import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateFormatters } from './dates';
import { createNumberFormatters } from './numbers';

/** Returns the number and date formatters of the current language. */
export function useFormat() {
  const { t, i18n } = useTranslation('format');
  const { language } = i18n;

  return useMemo(
    () => ({ ...createNumberFormatters(language), ...createDateFormatters(language, t) }),
    [language, t],
  );
}
