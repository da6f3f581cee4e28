import { parseDecimal } from '../../shared/format';

export const MAX_APPLIANCE_COUNT = 50;

/** The limits of `ApplianceInput` in openapi.yaml. For `name`, they count characters. */
export const LIMITS = {
  name: { min: 1, max: 40 },
  powerW: { min: 50, max: 5000 },
  cycleMin: { min: 5, max: 300 },
};

// No valid value has three decimals, so the separator in "2,000" or "2.000" groups thousands.
const THOUSANDS_SEPARATOR = /[.,](?=\d{3}$)/;

function parseWholeNumber(text) {
  return parseDecimal(text.trim().replace(THOUSANDS_SEPARATOR, ''));
}

function getNumberErrorCode(value, { min, max }) {
  if (value === null || value < min || value > max) return 'outOfRange';
  return Number.isInteger(value) ? null : 'notWhole';
}

function getNameErrorCode(name) {
  // The server counts code points; `name.length` counts an emoji twice.
  const characterCount = [...name].length;
  if (characterCount < LIMITS.name.min) return 'required';
  return characterCount > LIMITS.name.max ? 'tooLong' : null;
}

export function parseApplianceForm({ name, powerW, cycleMin }) {
  return {
    name: name.trim(),
    powerW: parseWholeNumber(powerW),
    cycleMin: parseWholeNumber(cycleMin),
  };
}

/** Returns an error code, or null, for each field of a parsed form. */
export function getErrorCodes({ name, powerW, cycleMin }) {
  return {
    name: getNameErrorCode(name),
    powerW: getNumberErrorCode(powerW, LIMITS.powerW),
    cycleMin: getNumberErrorCode(cycleMin, LIMITS.cycleMin),
  };
}
