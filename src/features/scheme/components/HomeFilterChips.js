import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../../shared/theme';
import { Chip, ChipRow } from '../../../shared/ui';
import { FLAG_TONES } from '../flags';
import { HOME_FILTERS } from '../homeFilters';

const PERMANENT_FILTERS = ['all', 'no_data'];

/** One chip for each filter of `list` that is permanent, selected or matched by a home. */
export function HomeFilterChips({ list, style }) {
  // The row scrolls on a phone, where a filter restored from the URL would be out of view.
  const [initialFilter] = useState(list.filter);
  const orderedFilters = [...new Set(['all', initialFilter, ...HOME_FILTERS])];
  const filters = orderedFilters.filter(
    (filter) =>
      PERMANENT_FILTERS.includes(filter) || filter === list.filter || list.counts[filter] > 0,
  );

  return (
    <ChipRow style={style}>
      {filters.map((filter) => (
        <FilterChip
          key={filter}
          filter={filter}
          homeCount={list.counts[filter]}
          isSelected={filter === list.filter}
          onChange={list.setFilter}
        />
      ))}
    </ChipRow>
  );
}

const FilterChip = memo(function FilterChip({ filter, homeCount, isSelected, onChange }) {
  const { t } = useTranslation('scheme');
  const { tones } = useTheme().colors;
  const hasDot = filter in FLAG_TONES && homeCount > 0;

  return (
    <Chip
      label={t(`filters.${filter}`, { homeCount })}
      dotColor={hasDot ? tones[FLAG_TONES[filter]].accent : undefined}
      selected={isSelected}
      onPress={() => onChange(isSelected ? 'all' : filter)}
    />
  );
});
