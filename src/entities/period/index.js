export {
  canDrillDown,
  changePeriodType,
  clampDate,
  containsDate,
  getPeriod,
  getPeriodLevel,
  getRangeErrorCode,
  getRangePeriod,
  hasNextPeriod,
  hasPreviousPeriod,
  MIN_DATE,
  PERIOD_TYPES,
  shiftPeriod,
} from './period';
export { parsePeriodParams, toPeriodParams } from './routeParams';
