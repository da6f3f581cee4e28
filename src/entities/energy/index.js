export { getAllocationState } from './allocation';
export { getAveragePowerW, INTERVAL_MS } from './intervals';
export { getPercentages } from './percentages';
export { getRateTerms, isRateProvisional } from './rates';
export {
  getConsumptionSeries,
  getDirectSelfConsumptionWh,
  getProductionSeries,
  SERIES_COLOR_NAMES,
} from './series';
