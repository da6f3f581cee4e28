import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, useIsExtraWide } from '../../../shared/theme';
import { CardSegment, Row, SearchField, Stack } from '../../../shared/ui';
import { HomeFilterChips } from './HomeFilterChips';
import { HomeSortHeader } from './HomeSortHeader';
import { HomeSortSheet } from './HomeSortSheet';
import { SchemeHomeHeader } from './SchemeHomeTable';

/** Search, filters and sorting for `list`, ending with the top segment of the list's card. */
export function HomeListToolbar({ list, columns, action, onSearchFocus }) {
  const { t } = useTranslation('homes');
  const isExtraWide = useIsExtraWide();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const openSortSheet = useCallback(() => setIsSortSheetOpen(true), []);
  const searchProps = {
    placeholder: t('search'),
    value: list.query,
    onChangeText: list.setQuery,
  };

  return (
    <>
      {columns ? (
        <CardSegment isFirst>
          <Row wrap align="flex-start" style={styles.wideControls}>
            <SearchField {...searchProps} style={styles.wideSearch} />
            <HomeFilterChips
              list={list}
              style={isExtraWide ? styles.inlineChips : styles.stackedChips}
            />
          </Row>
          <SchemeHomeHeader columns={columns} sort={list.sort} />
        </CardSegment>
      ) : (
        <Stack>
          <Row>
            <SearchField {...searchProps} onFocus={onSearchFocus} style={styles.search} />
            {action}
          </Row>
          <HomeFilterChips list={list} />
          <CardSegment isFirst>
            <HomeSortHeader sort={list.sort} onPress={openSortSheet} />
          </CardSegment>
        </Stack>
      )}
      {isSortSheetOpen ? (
        <HomeSortSheet sort={list.sort} onClose={() => setIsSortSheetOpen(false)} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
  wideControls: { paddingTop: spacing.lg },
  wideSearch: { width: 260 },
  inlineChips: { flex: 1, paddingTop: 1, paddingLeft: spacing.xs },
  stackedChips: { width: '100%' },
});
