import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, useTheme } from '../../../shared/theme';
import { Row, Text, Touchable } from '../../../shared/ui';

/** The phone layout's column headings. The left one names `sort` and calls `onPress`. */
export const HomeSortHeader = memo(function HomeSortHeader({ sort, onPress }) {
  const { t } = useTranslation('scheme');
  const { colors } = useTheme();
  const column = t(`sort.keys.${sort.key}`, { context: sort.order });
  const OrderIcon = sort.order === 'ascending' ? ArrowUpIcon : ArrowDownIcon;

  return (
    <Row wrap gap={0}>
      <Touchable
        aria-label={t(`sort.${sort.order}`, { column })}
        onPress={onPress}
        style={styles.button}
      >
        <OrderIcon aria-hidden size={14} weight="bold" color={colors.link} />
        <Text variant="label" color="link" style={styles.text}>
          {column}
        </Text>
      </Touchable>
      {sort.key === 'rate' ? null : (
        <Text variant="small" color="textSecondary" style={styles.rateHeading}>
          {t('columns.rate')}
        </Text>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.xs },
  rateHeading: { flexShrink: 1, marginLeft: 'auto', paddingVertical: spacing.xs },
  text: { flexShrink: 1 },
});
