import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../../shared/format';
import { spacing, useIsExtraWide, useIsWide, useTheme } from '../../../shared/theme';
import { CardSegment, Chip, ChipRow, Row, SearchField, Stack } from '../../../shared/ui';
import { FLAG_TONES, HOME_FILTERS } from '../homeFilters';
import { HomeSortControl } from './HomeSortControl';
import { SchemeHomeHeader } from './SchemeHomeTable';

const PERMANENT_FILTERS = ['all', 'no_data'];
const MAX_CHIP_COUNT_PER_LINE = 4;

/** Search, filters and sorting for `list`, ending with the top segment of the list's card. */
export function HomeListToolbar({ list, columns, action, onSearchFocus }) {
  const { t } = useTranslation('homes');
  const searchProps = {
    placeholder: t('search'),
    value: list.query,
    onChangeText: list.setQuery,
  };

  if (columns) {
    return (
      <CardSegment isFirst>
        <Row wrap gap={spacing.xs} align="flex-start" style={styles.wideControls}>
          <SearchField {...searchProps} style={styles.wideSearch} />
          <FilterChips list={list} />
        </Row>
        <SchemeHomeHeader columns={columns} list={list} />
      </CardSegment>
    );
  }
  return (
    <Stack>
      <Row>
        <SearchField {...searchProps} onFocus={onSearchFocus} style={styles.fill} />
        {action}
      </Row>
      <FilterChips list={list} />
      <CardSegment isFirst>
        <HomeSortControl list={list} />
      </CardSegment>
    </Stack>
  );
}

const FilterChips = memo(function FilterChips({ list }) {
  const { t } = useTranslation('scheme');
  const { tones } = useTheme().colors;
  const { formatNumber } = useFormat();
  const isWide = useIsWide();
  const isExtraWide = useIsExtraWide();
  const filters = HOME_FILTERS.filter(
    (filter) =>
      list.counts[filter] > 0 || filter === list.filter || PERMANENT_FILTERS.includes(filter),
  );
  const hasTwoLines = isWide && !isExtraWide && filters.length > MAX_CHIP_COUNT_PER_LINE;

  return (
    <ChipRow style={hasTwoLines && styles.twoLineChips}>
      {filters.map((filter) => (
        <Chip
          key={filter}
          label={t(`filters.${filter}`, { homeCount: formatNumber(list.counts[filter]) })}
          dotColor={list.counts[filter] > 0 ? tones[FLAG_TONES[filter]]?.accent : undefined}
          selected={filter === list.filter}
          onPress={() => list.setFilter(filter === list.filter ? 'all' : filter)}
        />
      ))}
    </ChipRow>
  );
});

const styles = StyleSheet.create({
  wideControls: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  wideSearch: { flexBasis: 236, flexGrow: 1, maxWidth: 280, marginRight: spacing.sm },
  // Three chips wide, so that the last chip is not alone on its line.
  twoLineChips: { maxWidth: 472 },
  fill: { flex: 1 },
});
