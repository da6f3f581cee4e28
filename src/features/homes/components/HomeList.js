import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { HouseLineIcon } from 'phosphor-react-native/src/icons/HouseLine';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsWide } from '../../../shared/theme';
import {
  CardList,
  EmptyState,
  SearchField,
  SegmentedControl,
  usePullToRefresh,
} from '../../../shared/ui';
import { compareLabels, searchHomes } from '../homeSearch';
import { HomeRow, HomeTableHeader } from './HomeRow';

const EMPTY_ICONS = { active: HouseLineIcon, archived: ArchiveIcon, search: MagnifyingGlassIcon };

export function HomeList({ homes, onOpen, onEdit, onRefresh }) {
  const { t } = useTranslation('homes');
  const isWide = useIsWide();
  const refreshProps = usePullToRefresh(onRefresh);
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState('active');

  const sortedHomes = useMemo(
    () => [...homes].sort((left, right) => compareLabels(left.label, right.label)),
    [homes],
  );
  const matchingHomes = searchHomes(sortedHomes, query);
  const listHomes = (homeStatus) => matchingHomes.filter((home) => home.status === homeStatus);
  const emptyReason = query.trim() ? 'search' : status;

  const filters = (
    <View style={[styles.filters, isWide && styles.wideFilters]}>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('manage.search')}
        style={isWide && styles.wideFilter}
      />
      <SegmentedControl
        label={t('manage.statusFilter')}
        options={['active', 'archived'].map((value) => ({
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
      renderRow={(home) => <HomeRow home={home} onOpen={onOpen} onEdit={onEdit} />}
      tableHeader={isWide ? <HomeTableHeader /> : null}
      ListHeaderComponent={filters}
      ListEmptyComponent={
        <EmptyState
          icon={EMPTY_ICONS[emptyReason]}
          title={t(`manage.empty.${emptyReason}.title`)}
          message={t(`manage.empty.${emptyReason}.message`)}
        />
      }
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: 1, paddingTop: 1, paddingBottom: spacing.md },
  wideFilters: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  wideFilter: { width: 320 },
});
