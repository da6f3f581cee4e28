import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NO_VALUE, useFormat } from '../../../shared/format';
import { spacing, useIsWide, useTheme } from '../../../shared/theme';
import { Row, Text, Touchable } from '../../../shared/ui';
import { HomeLabel } from '../../homes/components/HomeLabel';
import { useIsExtraWide } from '../useIsExtraWide';
import { HomeBadges } from './HomeBadges';
import { RateBar } from './RateBar';

const ALL_COLUMNS = ['label', 'group', 'production', 'rate', 'lastReading', 'tenant', 'status'];
const MAIN_COLUMNS = ['label', 'production', 'rate', 'lastReading', 'status'];

/** Returns the sort keys of the columns that fit the window; null in the phone layout. */
export function useHomeColumns() {
  const isWide = useIsWide();
  const isExtraWide = useIsExtraWide();

  if (!isWide) {
    return null;
  }
  return isExtraWide ? ALL_COLUMNS : MAIN_COLUMNS;
}

export function HomeTableHeader({ columns, list }) {
  const { t } = useTranslation('scheme');
  const { colors } = useTheme();
  const OrderIcon = list.sortOrder === 'ascending' ? CaretUpIcon : CaretDownIcon;

  return (
    <Row gap={spacing.md}>
      {columns.map((key) => {
        const column = t(`columns.${key}`);
        const isSorted = key === list.sortKey;
        return (
          <Touchable
            key={key}
            aria-label={t(isSorted ? `sort.${list.sortOrder}` : 'sort.byColumn', { column })}
            onPress={() => list.sortBy(key)}
            style={[styles.heading, columnStyles[key]]}
          >
            <Text variant="label" color={isSorted ? 'text' : 'textSecondary'} numberOfLines={1}>
              {column}
            </Text>
            {isSorted ? <OrderIcon size={12} weight="bold" color={colors.text} /> : null}
          </Touchable>
        );
      })}
    </Row>
  );
}

export function HomeTableCells({ home, columns, lastReading }) {
  const { t } = useTranslation('scheme');
  const { formatKWh } = useFormat();
  const cells = {
    label: <HomeLabel home={home} variant="body" />,
    group: <Text numberOfLines={2}>{home.groupName ?? NO_VALUE}</Text>,
    production: <Text>{formatKWh(home.totals.energy?.productionWh)}</Text>,
    rate: <RateBar rate={home.totals.selfConsumptionRate} style={styles.rate} />,
    lastReading: <Text>{lastReading}</Text>,
    tenant: <Text>{t(`tenantAccess.${home.tenantAccess}`)}</Text>,
    status: <HomeBadges home={home} />,
  };

  return (
    <Row gap={spacing.md}>
      {columns.map((key) => (
        <View key={key} style={columnStyles[key]}>
          {cells[key]}
        </View>
      ))}
    </Row>
  );
}

const columnStyles = StyleSheet.create({
  label: { flex: 2.6 },
  group: { flex: 1.5 },
  production: { flex: 1.1 },
  rate: { flex: 1.9 },
  lastReading: { flex: 1.4 },
  tenant: { flex: 1 },
  status: { width: 152 },
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, outlineOffset: -2 },
  rate: { marginRight: spacing.lg },
});
