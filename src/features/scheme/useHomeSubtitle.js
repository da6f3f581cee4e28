import { useIsCompact } from '../../shared/theme';
import { useHomeFormat } from '../homes/useHomeFormat';

/** Home Detail's subtitle; undefined without `home`. A compact header has no room for the battery. */
export function useHomeSubtitle(home) {
  const { formatSummary } = useHomeFormat();
  const isCompact = useIsCompact();

  return home && formatSummary(isCompact ? { ...home, batteryCapacityKWh: null } : home);
}
