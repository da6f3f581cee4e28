import { ENERGY } from '../../testing/historyFixtures';
import { getRateTerms } from './rates';

test('self-consumption is the production that was not exported', () => {
  expect(getRateTerms('selfConsumption', ENERGY)).toEqual({ partWh: 6000, totalWh: 10_000 });
});

test('self-sufficiency is the consumption that the grid did not supply', () => {
  expect(getRateTerms('selfSufficiency', ENERGY)).toEqual({ partWh: 6000, totalWh: 8000 });
});
