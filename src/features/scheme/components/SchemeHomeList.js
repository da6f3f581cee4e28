import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { spacing } from '../../../shared/theme';
import { useNow } from '../../../shared/time';
import {
  CardSegment,
  Divider,
  ListSkeleton,
  Stack,
  usePullToRefresh,
  VirtualList,
} from '../../../shared/ui';
import { ReadView } from '../../connectivity/components/ReadView';
import { NoMatchingHome } from '../../homes/components/NoMatchingHome';
import { useHomeList } from '../useHomeList';
import { HomeListToolbar } from './HomeListToolbar';
import { SchemeHomeRow } from './SchemeHomeRow';
import { useHomeColumns } from './SchemeHomeTable';

const NO_HOMES = [];
// About as many rows as fit in the window below the totals.
const URGENT_ROW_COUNT = 4;

function getHomeId(home) {
  return home.id;
}

/**
 * The scrolling body of a screen: `children`, then the homes of `read`. When `substitute` is set,
 * it replaces the homes and their toolbar, and `children` keep their state and scroll position.
 */
export function SchemeHomeList({ read, periodState, action, substitute, onRefresh, children }) {
  const now = useNow();
  const columns = useHomeColumns();
  const { height: windowHeight } = useWindowDimensions();
  const refreshProps = usePullToRefresh(onRefresh);
  const list = useHomeList(read.data);
  const listRef = useRef(null);
  const [toolbarOffset, setToolbarOffset] = useState(0);

  const hasList = !substitute && read.data !== undefined;
  const homes = hasList ? list.visibleHomes : NO_HOMES;
  const hasNoMatch = hasList && list.visibleHomes.length === 0;

  // Leaves room for the results between the search field and the keyboard.
  function scrollToToolbar() {
    listRef.current.scrollToOffset({ offset: toolbarOffset, animated: true });
  }

  const header = (
    <Stack>
      <Stack onLayout={(event) => setToolbarOffset(event.nativeEvent.layout.height + spacing.sm)}>
        {children}
      </Stack>
      {hasList ? (
        <HomeListToolbar
          list={list}
          columns={columns}
          action={action}
          onSearchFocus={scrollToToolbar}
        />
      ) : (
        substitute || <ReadView read={read} skeleton={<ListSkeleton />} />
      )}
    </Stack>
  );

  return (
    <VirtualList
      ref={listRef}
      data={homes}
      keyExtractor={getHomeId}
      urgentRowCount={URGENT_ROW_COUNT}
      renderItem={({ item, index }) => (
        <SchemeHomeRow
          home={item}
          periodState={periodState}
          now={now}
          columns={columns}
          sortKey={list.sort.key}
          isLast={index === homes.length - 1}
          isDimmed={read.status === 'previous'}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={hasNoMatch ? <EmptyListSegment list={list} /> : null}
      contentContainerStyle={{
        paddingTop: spacing.xs,
        paddingBottom: spacing.xl,
        paddingHorizontal: columns ? spacing.xl : spacing.lg,
        // A shorter list would pull the toolbar down the screen at each keystroke.
        minHeight: hasList && list.hasCriteria ? toolbarOffset + windowHeight : 0,
      }}
      {...refreshProps}
    />
  );
}

function EmptyListSegment({ list }) {
  return (
    <CardSegment isLast>
      <Divider />
      <NoMatchingHome
        reason={list.query ? 'search' : 'filter'}
        onShowAll={list.hasCriteria ? list.clearCriteria : undefined}
      />
    </CardSegment>
  );
}
