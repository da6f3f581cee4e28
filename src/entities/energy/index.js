export { getPercentages } from './percentages';
export {
  getAllocationState,
  getAveragePowerW,
  getConsumptionSeries,
  getDirectSelfConsumptionWh,
  getProductionSeries,
  SERIES_COLOR_NAMES,
} from './series';
