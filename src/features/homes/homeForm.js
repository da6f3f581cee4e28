import { parseDecimal } from '../../shared/format';
import { validateGroupName } from '../groups/groupName';

/** The form's `groupId` while the user names a group that does not exist yet. */
export const NEW_GROUP_ID = 'new';

const MAX_LENGTHS = { label: 80, meterId: 64 };
const MIN_QUANTITY = 0.1;
const MAX_QUANTITY = 100;
// More digits than lists show, so that saving an unedited quantity does not round it.
const MAX_FRACTION_DIGITS = 6;

/** `home` may lack any field. Quantities become text in the user's number format. */
export function toFormValues(home, formatNumber) {
  const formatQuantity = (value) => (value == null ? '' : formatNumber(value, MAX_FRACTION_DIGITS));

  return {
    label: home.label ?? '',
    meterId: home.meterId ?? '',
    peakKWp: formatQuantity(home.peakKWp),
    hasStorage: home.hasStorage ?? false,
    batteryCapacityKWh: formatQuantity(home.batteryCapacityKWh),
    groupId: home.groupId ?? null,
    newGroupName: '',
  };
}

export function toHomeInput(values) {
  return {
    label: values.label.trim(),
    meterId: values.meterId.trim(),
    peakKWp: parseDecimal(values.peakKWp),
    hasStorage: values.hasStorage,
    batteryCapacityKWh: values.hasStorage ? parseDecimal(values.batteryCapacityKWh) : null,
    groupId: values.groupId,
  };
}

/** Returns a message for each invalid field, in display order. `t` reads the homes namespace. */
export function validateHomeForm(values, t) {
  const validateText = (name) => {
    const characterCount = [...values[name].trim()].length;
    if (characterCount === 0) {
      return t(`form.required.${name}`);
    }
    return characterCount > MAX_LENGTHS[name] && t('form.tooLong', { max: MAX_LENGTHS[name] });
  };

  const validateQuantity = (name) => {
    const quantity = parseDecimal(values[name]);
    const isInRange = quantity !== null && quantity >= MIN_QUANTITY && quantity <= MAX_QUANTITY;
    return !isInRange && t(`form.range.${name}`);
  };

  const hasCapacity = values.hasStorage && values.batteryCapacityKWh.trim() !== '';

  return {
    label: validateText('label'),
    meterId: validateText('meterId'),
    newGroupName: values.groupId === NEW_GROUP_ID && validateGroupName(values.newGroupName, t),
    peakKWp: validateQuantity('peakKWp'),
    batteryCapacityKWh: hasCapacity && validateQuantity('batteryCapacityKWh'),
  };
}
