export {
  changePeriodType,
  containsDate,
  getDrillDownPeriod,
  getPeriod,
  getPeriodLevel,
  getRangeErrorCode,
  hasNextPeriod,
  hasPreviousPeriod,
  MIN_DATE,
  PERIOD_TYPES,
  shiftPeriod,
} from './period';
export { parsePeriodParams, toPeriodParams } from './routeParams';
