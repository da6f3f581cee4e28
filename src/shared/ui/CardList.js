import { View } from 'react-native';

import { createStyles, radius, spacing } from '../theme';
import { Divider } from './layout';
import { VirtualList } from './VirtualList';

/** One horizontal part of a card whose parts are separate items of a virtualized list. */
export function CardSegment({ isFirst = false, isLast = false, style, ...viewProps }) {
  const styles = useStyles();

  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}
      {...viewProps}
    />
  );
}

/**
 * A virtualized ListCard. `tableHeader` is drawn inside the card, above the first row; other
 * props go to VirtualList.
 */
export function CardList({ data, renderRow, tableHeader, ...listProps }) {
  const styles = useStyles();

  const renderItem = ({ item, index }) => (
    <CardSegment isFirst={index === 0} isLast={index === data.length - 1}>
      {index === 0 ? tableHeader : null}
      {index > 0 || tableHeader ? <Divider /> : null}
      {renderRow(item)}
    </CardSegment>
  );

  return (
    <VirtualList
      data={data}
      renderItem={renderItem}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { paddingBottom: spacing.lg },
  segment: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
