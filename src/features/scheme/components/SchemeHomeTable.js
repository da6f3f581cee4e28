import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NO_VALUE, useFormat } from '../../../shared/format';
import { spacing, useIsWide, useTheme } from '../../../shared/theme';
import { TableRow, Text, Touchable, useFittingColumns } from '../../../shared/ui';
import { HomeLabel } from '../../homes/components/HomeLabel';
import { HomeBadges } from './HomeBadges';
import { RateBar } from './RateBar';

// Each column's name is also its sort key.
const COLUMNS = {
  label: { flex: 2.6 },
  group: { flex: 1.5 },
  production: { flex: 1.2 },
  rate: { flex: 1.9 },
  lastReading: { flex: 1.4, minWidth: 108 },
  tenant: { flex: 1 },
  status: { width: 184 },
};
const OPTIONAL_COLUMNS = ['group', 'tenant'];

/** Returns the columns that fit the window; null in the phone layout. */
export function useHomeColumns() {
  const isWide = useIsWide();
  const columns = useFittingColumns(COLUMNS, OPTIONAL_COLUMNS);

  return isWide ? columns : null;
}

export const SchemeHomeHeader = memo(function SchemeHomeHeader({ columns, list }) {
  const { t } = useTranslation('scheme');
  const { colors } = useTheme();
  const OrderIcon = list.sortOrder === 'ascending' ? CaretUpIcon : CaretDownIcon;

  function renderHeading(key) {
    const column = t(`columns.${key}`);
    const isSorted = key === list.sortKey;

    return (
      <Touchable
        aria-label={t(isSorted ? `sort.${list.sortOrder}` : 'sort.byColumn', { column })}
        onPress={() => list.sortBy(key)}
        style={styles.heading}
      >
        <Text variant="label" color={isSorted ? 'text' : 'textSecondary'} numberOfLines={1}>
          {column}
        </Text>
        {isSorted ? <OrderIcon size={12} weight="bold" color={colors.text} /> : null}
      </Touchable>
    );
  }

  return <TableRow columns={columns} renderCell={renderHeading} />;
});

export function SchemeHomeCells({ home, columns, lastReading }) {
  const { t } = useTranslation('homes');
  const { formatKWh } = useFormat();
  const cells = {
    label: <HomeLabel home={home} />,
    group: <Text numberOfLines={2}>{home.groupName ?? NO_VALUE}</Text>,
    production: <Text>{formatKWh(home.totals.energy?.productionWh)}</Text>,
    rate: <RateBar rate={home.totals.selfConsumptionRate} style={styles.rate} />,
    lastReading: <Text>{lastReading}</Text>,
    tenant: <Text>{t(`access.status.${home.tenantAccess}`)}</Text>,
    status: <HomeBadges home={home} />,
  };

  return <TableRow columns={columns} renderCell={(name) => cells[name]} />;
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, outlineOffset: -2 },
  rate: { marginRight: spacing.lg },
});
