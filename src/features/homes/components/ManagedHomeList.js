import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { HouseLineIcon } from 'phosphor-react-native/src/icons/HouseLine';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useIsWide } from '../../../shared/theme';
import {
  CardList,
  EmptyState,
  ListSkeleton,
  SearchField,
  SegmentedControl,
  Skeleton,
  usePullToRefresh,
} from '../../../shared/ui';
import { sortNaturally } from '../naturalSort';
import { useHomeSearch } from '../useHomeSearch';
import { ManagedHomeHeader, ManagedHomeRow } from './ManagedHomeRow';
import { NoMatchingHome } from './NoMatchingHome';

const STATUSES = ['active', 'archived'];
const EMPTY_ICONS = { active: HouseLineIcon, archived: ArchiveIcon };

/** The active or archived `homes` with their settings, each with a button to edit or restore it. */
export function ManagedHomeList({ homes, onRefresh }) {
  const { t } = useTranslation('homes');
  const isWide = useIsWide();
  const refreshProps = usePullToRefresh(onRefresh);
  const [status, setStatus] = useState('active');

  const sortedHomes = useMemo(() => sortNaturally(homes, 'label'), [homes]);
  const { query, setQuery, matchingHomes } = useHomeSearch(sortedHomes);
  const listHomes = (homeStatus) => matchingHomes.filter((home) => home.status === homeStatus);

  const filters = (
    <View style={[styles.filters, isWide && styles.wideFilters]}>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('search')}
        style={isWide && styles.wideFilter}
      />
      <SegmentedControl
        label={t('manage.statusFilter')}
        options={STATUSES.map((value) => ({
          value,
          label: t(`manage.status.${value}`, { total: listHomes(value).length }),
        }))}
        value={status}
        onChange={setStatus}
        style={isWide && styles.wideFilter}
      />
    </View>
  );

  return (
    <CardList
      data={listHomes(status)}
      keyExtractor={(home) => home.id}
      renderRow={(home) => <ManagedHomeRow home={home} />}
      tableHeader={isWide ? <ManagedHomeHeader /> : null}
      ListHeaderComponent={filters}
      ListEmptyComponent={
        query.trim() ? (
          <NoMatchingHome onShowAll={() => setQuery('')} />
        ) : (
          <EmptyState
            icon={EMPTY_ICONS[status]}
            title={t(`manage.empty.${status}.title`)}
            message={t(`manage.empty.${status}.message`)}
          />
        )
      }
      {...refreshProps}
    />
  );
}

export function ManagedHomeListSkeleton() {
  const isWide = useIsWide();
  const filter = (
    <Skeleton height={45} radius={radius.button} style={isWide && styles.wideFilter} />
  );

  return (
    <View>
      <View style={[styles.filters, isWide && styles.wideFilters]}>
        {filter}
        {filter}
      </View>
      <ListSkeleton rowCount={6} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The 1 px padding keeps the list from clipping the search field's focus ring.
  filters: { gap: spacing.sm, paddingHorizontal: 1, paddingTop: 1, paddingBottom: spacing.md },
  wideFilters: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  wideFilter: { width: 320 },
});
