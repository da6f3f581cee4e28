import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAllocationState, getDirectSelfConsumptionWh } from '../../../entities/energy';
import { useFormat } from '../../../shared/format';
import { MIN_TARGET_SIZE, radius, spacing, useIsCompact, useTheme } from '../../../shared/theme';
import { Row, Stack, TableHeader, TableRow, Text, Touchable } from '../../../shared/ui';
import { AllocationBadge } from '../../history/components/AllocationBadge';
import { usePeriodLink } from '../../history/usePeriodLink';
import { RateBar } from '../../scheme/components/RateBar';
import { GroupMenu } from './GroupMenu';

// Below this width, three amounts in body text no longer fit on one line.
const MIN_WIDTH_FOR_BODY_TEXT = 380;
const AMOUNT_COLUMNS = ['production', 'direct', 'indirect'];
const RATE_COLUMNS = ['selfConsumption', 'selfSufficiency'];
const COLUMNS = {
  name: { flex: 2.1 },
  production: { flex: 1.2 },
  direct: { flex: 1.2 },
  indirect: { flex: 1.2 },
  selfConsumption: { flex: 1.6, marginRight: spacing.md },
  selfSufficiency: { flex: 1.6 },
};

export function GroupTableHeader() {
  const { t } = useTranslation('groups');

  return (
    <TableHeader
      columns={COLUMNS}
      getTitle={(name) => t(`comparison.${name}`)}
      style={styles.beforeMenu}
    />
  );
}

export function GroupRow({ group, periodState, isTableRow }) {
  const cells = useGroupCells(group);
  const linkProps = usePeriodLink('GroupDetail', { groupId: group.id }, periodState);

  return (
    <View style={styles.row}>
      <Touchable highlight {...linkProps} style={styles.link}>
        {isTableRow ? (
          <TableRow
            columns={COLUMNS}
            renderCell={(name) => cells[name]}
            style={styles.beforeMenu}
          />
        ) : (
          <Summary cells={cells} hasFigures={group.homeCount > 0 || group.totals.energy !== null} />
        )}
      </Touchable>
      <GroupMenu
        group={group}
        variant="plain"
        style={[styles.menu, !isTableRow && styles.summaryMenu]}
      />
    </View>
  );
}

function useGroupCells({ name, homeCount, storageHomeCount, totals }) {
  const { t } = useTranslation('groups');
  const { formatKWh } = useFormat();
  const { colors } = useTheme();
  const { energy } = totals;
  const counts = [
    t('homeCount', { count: homeCount }),
    storageHomeCount > 0 && t('storageHomeCount', { count: storageHomeCount }),
  ];
  const isPending = getAllocationState(totals) === 'pending';

  return {
    name: (
      <>
        <Text variant="subheading">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {counts.filter(Boolean).join(' · ')}
        </Text>
      </>
    ),
    production: <Amount>{formatKWh(energy?.productionWh)}</Amount>,
    direct: <Amount>{formatKWh(energy && getDirectSelfConsumptionWh(energy))}</Amount>,
    indirect: isPending ? (
      <PendingAmount />
    ) : (
      <Amount>{formatKWh(energy?.sharedReceivedWh)}</Amount>
    ),
    selfConsumption: <RateBar rate={totals.selfConsumptionRate} />,
    selfSufficiency: <RateBar rate={totals.selfSufficiencyRate} color={colors.series.scheme} />,
  };
}

function Amount({ children }) {
  const isCompact = useIsCompact(MIN_WIDTH_FOR_BODY_TEXT);

  return (
    <Text variant={isCompact ? 'label' : 'body'} weight="semibold">
      {children}
    </Text>
  );
}

/** A compact screen has no room for the badge beside two amounts. */
function PendingAmount() {
  const { t } = useTranslation('history');
  const isCompact = useIsCompact(MIN_WIDTH_FOR_BODY_TEXT);

  return isCompact ? (
    <Text variant="label" color="link">
      {t('allocation.pending')}
    </Text>
  ) : (
    <Row>
      <AllocationBadge state="pending" />
    </Row>
  );
}

function Summary({ cells, hasFigures }) {
  const { t } = useTranslation('groups');
  const renderColumn = (column, style) => (
    <View key={column} style={style}>
      <Text variant="small" color="textSecondary">
        {t(`comparison.${column}`)}
      </Text>
      {cells[column]}
    </View>
  );

  return (
    <Stack style={styles.summary}>
      <View style={styles.beforeMenu}>{cells.name}</View>
      {hasFigures ? (
        <Row wrap gap={spacing.md} align="flex-start">
          <Row
            wrap
            gap={spacing.xs}
            align="flex-start"
            justify="space-between"
            style={styles.figures}
          >
            {AMOUNT_COLUMNS.map((column) => renderColumn(column, styles.amount))}
          </Row>
          <Row wrap gap={spacing.sm} justify="space-between" style={styles.figures}>
            {RATE_COLUMNS.map((column) => renderColumn(column, styles.rate))}
          </Row>
        </Row>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  beforeMenu: { paddingRight: MIN_TARGET_SIZE },
  link: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
    outlineOffset: -2,
  },
  row: { justifyContent: 'center' },
  menu: { position: 'absolute', right: -spacing.sm },
  summary: { paddingVertical: spacing.xs },
  summaryMenu: { top: 14 },
  // The amounts and the rates share a line on a tablet, and take one each on a phone.
  figures: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  // A cell that outgrows its minimum, with large text, wraps instead of breaking a word.
  amount: { minWidth: '31%' },
  rate: { flexGrow: 1, minWidth: '48%' },
});
