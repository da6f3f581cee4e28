import { useIsWide } from '../../../shared/theme';
import { Columns, Stack } from '../../../shared/ui';
import { ApplianceStateLegend } from './ApplianceStateLegend';
import { SurplusCard } from './SurplusCard';

/** Puts `children` between the surplus and the legend, or beside both in the wide layout. */
export function SurplusLayout({ live, children }) {
  const isWide = useIsWide();

  return (
    <Columns>
      <Stack>
        <SurplusCard live={live} />
        {isWide && <ApplianceStateLegend />}
      </Stack>
      <Stack>
        {children}
        {!isWide && live.snapshot && <ApplianceStateLegend />}
      </Stack>
    </Columns>
  );
}
