import { BatteryMediumIcon } from 'phosphor-react-native/src/icons/BatteryMedium';
import { HouseLineIcon } from 'phosphor-react-native/src/icons/HouseLine';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, useIsWide } from '../../../shared/theme';
import { EmptyState, Row, SectionHeader, SegmentedControl } from '../../../shared/ui';
import { HistoryReport } from '../../history/components/HistoryReport';
import { PeriodSelector } from '../../history/components/PeriodSelector';
import { STORAGE_FILTERS } from '../../scheme/homeFilters';
import { AssignHomesButton } from './AssignHomesButton';

export function GroupFilters({ storage, onStorageChange, periodState }) {
  const { t } = useTranslation('groups');
  const isWide = useIsWide();
  const filters = (
    <>
      <SegmentedControl
        label={t('storage.label')}
        options={STORAGE_FILTERS.map((value) => ({ value, label: t(`storage.${value}`) }))}
        value={storage}
        onChange={onStorageChange}
        style={isWide && styles.wideStorage}
      />
      <PeriodSelector {...periodState} isInline={isWide} />
    </>
  );

  return isWide ? (
    <Row wrap gap={spacing.md} justify="space-between">
      {filters}
    </Row>
  ) : (
    filters
  );
}

/** The group's rates and charts, then the heading of its list of homes. */
export function GroupReport({ group, historyRead, onDrillDown }) {
  const { t } = useTranslation('groups');

  return (
    <>
      <HistoryReport read={historyRead} audience="operator" onDrillDown={onDrillDown} />
      <SectionHeader
        variant="heading"
        title={t('homes')}
        action={<AssignHomesButton group={group} variant="link" />}
      />
    </>
  );
}

/** Explains why no home is listed: the group has none, or none matches `storage`. */
export function NoGroupHomes({ group, storage }) {
  const { t } = useTranslation('groups');
  const reason = group.homeCount === 0 ? 'all' : storage;

  return (
    <EmptyState
      icon={reason === 'all' ? HouseLineIcon : BatteryMediumIcon}
      title={t(`noHomes.${reason}.title`)}
      message={t(`noHomes.${reason}.message`)}
    >
      {reason === 'all' ? <AssignHomesButton group={group} style={styles.action} /> : null}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  wideStorage: { width: 390 },
  action: { marginTop: spacing.md },
});
