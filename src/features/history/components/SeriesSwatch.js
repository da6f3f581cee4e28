import { memo, useId } from 'react';
import Svg, { Defs, Rect } from 'react-native-svg';

import { SERIES_COLOR_NAMES } from '../../../entities/energy';
import { useTheme } from '../../../shared/theme';
import { Swatch } from '../../../shared/ui';
import { HatchPattern } from './HatchPattern';

const SIZE = 10;

export const SeriesSwatch = memo(function SeriesSwatch({ seriesKey }) {
  const { colors } = useTheme();
  const patternId = useId();

  if (seriesKey !== 'pendingExport') {
    return <Swatch color={colors.series[SERIES_COLOR_NAMES[seriesKey]]} />;
  }
  return (
    <Svg width={SIZE} height={SIZE} aria-hidden>
      <Defs>
        <HatchPattern id={patternId} />
      </Defs>
      <Rect width={SIZE} height={SIZE} rx={3} fill={`url(#${patternId})`} />
    </Svg>
  );
});
