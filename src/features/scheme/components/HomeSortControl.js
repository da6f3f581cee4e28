import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, useTheme } from '../../../shared/theme';
import {
  RadioGroup,
  RadioRow,
  Row,
  SegmentedControl,
  Sheet,
  Text,
  Touchable,
} from '../../../shared/ui';
import { SORT_KEYS, SORT_ORDERS } from '../homeSort';

/** The phone layout's column headings. The left one opens the sort options. */
export const HomeSortControl = memo(function HomeSortControl({ list }) {
  const { t } = useTranslation('scheme');
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const column = t(`sort.keys.${list.sortKey}`, { context: list.sortOrder });
  const OrderIcon = list.sortOrder === 'ascending' ? ArrowUpIcon : ArrowDownIcon;

  function selectKey(key) {
    if (key !== list.sortKey) list.sortBy(key);
    setIsOpen(false);
  }

  function selectOrder(order) {
    if (order !== list.sortOrder) list.sortBy(list.sortKey);
    setIsOpen(false);
  }

  return (
    <Row wrap justify="space-between">
      <Touchable
        aria-label={t(`sort.${list.sortOrder}`, { column })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <OrderIcon size={14} weight="bold" color={colors.link} />
        <Text variant="label" color="link" style={styles.text}>
          {column}
        </Text>
      </Touchable>
      <Text variant="small" color="textSecondary" align="right" style={styles.text}>
        {t('columns.rate')}
      </Text>
      <Sheet visible={isOpen} title={t('sort.title')} onClose={() => setIsOpen(false)}>
        <SegmentedControl
          label={t('sort.order')}
          options={SORT_ORDERS.map((value) => ({ value, label: t(`sort.orders.${value}`) }))}
          value={list.sortOrder}
          onChange={selectOrder}
        />
        <RadioGroup aria-label={t('sort.title')}>
          {SORT_KEYS.map((key) => (
            <RadioRow
              key={key}
              label={t(`sort.keys.${key}`)}
              checked={key === list.sortKey}
              onPress={() => selectKey(key)}
            />
          ))}
        </RadioGroup>
      </Sheet>
    </Row>
  );
});

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.xs },
  text: { flexShrink: 1 },
});
