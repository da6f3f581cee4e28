export { useHistory } from './useHistory';
export { usePeriod } from './usePeriod';
