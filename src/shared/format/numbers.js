export const NO_VALUE = '—';

const NO_BREAK_SPACE = '\u00a0';

// Creating an Intl.NumberFormat costs far more than calling one, above all on Hermes.
const numberFormats = new Map();

function getNumberFormat(language, minimumFractionDigits, maximumFractionDigits) {
  const key = `${language}:${minimumFractionDigits}:${maximumFractionDigits}`;
  if (!numberFormats.has(key)) {
    numberFormats.set(
      key,
      new Intl.NumberFormat(language, { minimumFractionDigits, maximumFractionDigits }),
    );
  }
  return numberFormats.get(key);
}

/** Small amounts keep enough digits to differ: 0.006, 0.25, 12.4, 394. */
function countFractionDigits(value) {
  if (value >= 99.95) return 0;
  if (value >= 0.995 || value === 0) return 1;
  return value >= 0.0995 ? 2 : 3;
}

function appendUnit(text, unit) {
  return text === NO_VALUE ? text : `${text}${NO_BREAK_SPACE}${unit}`;
}

export function createNumberFormatters(language) {
  function formatFixed(value, fractionDigits) {
    return getNumberFormat(language, fractionDigits, fractionDigits).format(value);
  }

  function formatNumber(value, maximumFractionDigits = 2) {
    return value == null
      ? NO_VALUE
      : getNumberFormat(language, 0, maximumFractionDigits).format(value);
  }

  /** Formats Wh as kWh, or W as kW, with the precision that its size calls for. */
  function formatKiloValue(value) {
    return value == null ? NO_VALUE : formatFixed(value / 1000, countFractionDigits(value / 1000));
  }

  function formatKWValue(watts) {
    return watts == null ? NO_VALUE : formatFixed(watts / 1000, 1);
  }

  function formatPercentValue(rate) {
    return rate == null ? NO_VALUE : formatFixed(Math.round(rate * 100), 0);
  }

  return {
    formatNumber,
    formatKWh: (wh) => appendUnit(formatKiloValue(wh), 'kWh'),
    formatKWValue,
    formatKW: (watts) => appendUnit(formatKWValue(watts), 'kW'),
    formatKiloValue,
    formatPercentValue,
    formatPercent: (rate) => appendUnit(formatPercentValue(rate), '%'),
  };
}

/** Parses a typed number with a comma or a point as its decimal mark. Returns null if invalid. */
export function parseDecimal(text) {
  const normalizedText = text.replace(/\s/g, '').replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}
