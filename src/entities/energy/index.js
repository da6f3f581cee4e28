export { getPercentages } from './percentages';
export {
  getAllocationState,
  getAveragePowerW,
  getConsumptionSeries,
  getDirectSelfConsumptionWh,
  getProductionSeries,
  INTERVAL_MS,
  isRateProvisional,
  SERIES_COLOR_NAMES,
} from './series';
