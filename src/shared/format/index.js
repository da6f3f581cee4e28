export { formatMinuteOfDay, parseTypedDate } from './dates';
export { NO_VALUE, parseDecimal } from './numbers';
export { useFormat } from './useFormat';
