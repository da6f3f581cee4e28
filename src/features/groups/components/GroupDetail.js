import { BatteryMediumIcon } from 'phosphor-react-native/src/icons/BatteryMedium';
import { HouseLineIcon } from 'phosphor-react-native/src/icons/HouseLine';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsWide } from '../../../shared/theme';
import { EmptyState, SectionHeader, SegmentedControl } from '../../../shared/ui';
import { OfflineBanner } from '../../connectivity/components/OfflineBanner';
import { hasReadFailed } from '../../connectivity/readState';
import { HistoryReport } from '../../history/components/HistoryReport';
import { PeriodSelector } from '../../history/components/PeriodSelector';
import { SchemeHomeList } from '../../scheme/components/SchemeHomeList';
import { STORAGE_FILTERS } from '../../scheme/homeFilters';
import { AssignHomesButton } from './AssignHomesButton';

/** The filters, charts and homes of `group`. `detail` is the result of useGroupDetail. */
export function GroupDetail({ group, detail, periodState }) {
  const { t } = useTranslation('groups');
  const { historyRead, homesRead, storage } = detail;
  const hasNoMatch = homesRead.data?.length === 0;
  // `homeCount` omits archived homes, which a storage filter may be hiding.
  const hasNothingToFilter = hasNoMatch && group.homeCount === 0 && storage === 'all';
  // When both reads fail, the list's error state stands for the two.
  const showsReport = !hasNoMatch && !(hasReadFailed(historyRead) && hasReadFailed(homesRead));

  return (
    <SchemeHomeList
      read={homesRead}
      periodState={periodState}
      substitute={hasNoMatch && <NoGroupHomes group={group} detail={detail} />}
      onRefresh={detail.refresh}
    >
      <OfflineBanner reads={detail.reads} />
      {hasNothingToFilter ? null : <GroupFilters detail={detail} periodState={periodState} />}
      {showsReport ? (
        <>
          <HistoryReport
            read={historyRead}
            audience="operator"
            onDrillDown={periodState.drillDown}
          />
          <SectionHeader
            variant="heading"
            title={t('homes')}
            action={<AssignHomesButton group={group} variant="link" />}
          />
        </>
      ) : null}
    </SchemeHomeList>
  );
}

function GroupFilters({ detail, periodState }) {
  const { t } = useTranslation('groups');
  const isWide = useIsWide();

  return (
    <View style={[styles.filters, isWide && styles.wideFilters]}>
      <SegmentedControl
        label={t('storage.label')}
        options={STORAGE_FILTERS.map((value) => ({ value, label: t(`storage.${value}`) }))}
        value={detail.storage}
        onChange={detail.setStorage}
        style={isWide && styles.wideStorage}
      />
      <PeriodSelector {...periodState} isInline={isWide} />
    </View>
  );
}

/** Explains why no home is listed: the group has none, or none matches the storage filter. */
function NoGroupHomes({ group, detail: { storage, setStorage } }) {
  const { t } = useTranslation('groups');

  if (group.homeCount === 0 || storage === 'all') {
    return (
      <EmptyState
        icon={HouseLineIcon}
        title={t('noHomes.all.title')}
        message={t('noHomes.all.message')}
      >
        <AssignHomesButton group={group} style={styles.action} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={BatteryMediumIcon}
      title={t(`noHomes.${storage}.title`)}
      message={t(`noHomes.${storage}.message`)}
      actionLabel={t('homes:noMatch.action')}
      onAction={() => setStorage('all')}
    />
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md },
  wideFilters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  wideStorage: { width: 390 },
  action: { marginTop: spacing.md },
});
