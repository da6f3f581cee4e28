import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NO_VALUE, useFormat } from '../../../shared/format';
import { spacing, useIsWide, useTheme } from '../../../shared/theme';
import { TableRow, Text, Touchable, useFittingColumns } from '../../../shared/ui';
import { HomeLabel } from '../../homes/components/HomeLabel';
import { useHomeFormat } from '../../homes/useHomeFormat';
import { HomeBadges } from './HomeBadges';
import { RateBar } from './RateBar';

// Each column's name is also its sort key.
const COLUMNS = StyleSheet.create({
  label: { flex: 2.5 },
  group: { flex: 1.7 },
  production: { flex: 1.2, minWidth: 88 },
  rate: { flex: 1.9, minWidth: 144 },
  lastReading: { flex: 1.4, minWidth: 112 },
  tenant: { flex: 1, minWidth: 80 },
  status: { width: 184 },
});
const OPTIONAL_COLUMNS = ['group', 'tenant'];

/** Returns the columns that fit the window; null in the phone layout. */
export function useHomeColumns() {
  const isWide = useIsWide();
  const columns = useFittingColumns(COLUMNS, OPTIONAL_COLUMNS);

  return isWide ? columns : null;
}

/** Each heading sorts by its column; a second press reverses the order. */
export const SchemeHomeHeader = memo(function SchemeHomeHeader({ columns, sort }) {
  const { t } = useTranslation('scheme');
  const { colors } = useTheme();
  const isAscending = sort.order === 'ascending';
  const OrderIcon = isAscending ? CaretUpIcon : CaretDownIcon;

  function renderHeading(key) {
    const column = t(`columns.${key}`);
    const isSorted = key === sort.key;

    return (
      <Touchable
        aria-label={t(isSorted ? `sort.${sort.order}` : 'sort.byColumn', { column })}
        onPress={() => sort.setSort(key, isSorted && isAscending ? 'descending' : 'ascending')}
        style={styles.heading}
      >
        <Text
          variant="label"
          color={isSorted ? 'text' : 'textSecondary'}
          numberOfLines={1}
          style={styles.headingText}
        >
          {column}
        </Text>
        {isSorted ? <OrderIcon aria-hidden size={12} weight="bold" color={colors.text} /> : null}
      </Touchable>
    );
  }

  return <TableRow columns={columns} renderCell={renderHeading} />;
});

// Most cells have the same text in every period.
const TextCell = memo(Text);

export const SchemeHomeCells = memo(function SchemeHomeCells({ home, columns, now }) {
  const { t } = useTranslation('homes');
  const { formatKWh } = useFormat();
  const { formatLastReading } = useHomeFormat();
  const cells = {
    label: <HomeLabel home={home} />,
    group: <TextCell>{home.groupName ?? NO_VALUE}</TextCell>,
    production: <TextCell>{formatKWh(home.totals.energy?.productionWh)}</TextCell>,
    rate: <RateBar rate={home.totals.selfConsumptionRate} style={styles.rate} />,
    lastReading: <TextCell>{formatLastReading(home, now)}</TextCell>,
    tenant: <TextCell>{t(`access.status.${home.tenantAccess}`)}</TextCell>,
    status: <HomeBadges home={home} />,
  };

  return <TableRow columns={columns} renderCell={(name) => cells[name]} />;
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, outlineOffset: -2 },
  headingText: { flexShrink: 1 },
  rate: { marginRight: spacing.lg },
});
