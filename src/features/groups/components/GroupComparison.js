import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, useIsExtraWide, useIsWide } from '../../../shared/theme';
import { EmptyState, ListCard, Text } from '../../../shared/ui';
import { ReadView } from '../../connectivity/components/ReadView';
import { sortNaturally } from '../../homes/naturalSort';
import { CreateGroupButton } from './CreateGroupButton';
import { GroupListSkeleton } from './GroupListSkeleton';
import { GroupRow, GroupTableHeader } from './GroupRow';

/** The totals of every group in `read`, one row each, on the same scales. */
export function GroupComparison({ read, periodState }) {
  return (
    <ReadView read={read} skeleton={<GroupListSkeleton />} style={styles.content}>
      {(groups) =>
        groups.length > 0 ? <GroupTable groups={groups} periodState={periodState} /> : <NoGroups />
      }
    </ReadView>
  );
}

function NoGroups() {
  const { t } = useTranslation('groups');

  return (
    <EmptyState icon={UsersThreeIcon} title={t('empty.title')} message={t('empty.message')}>
      <CreateGroupButton size="large" style={styles.firstGroupButton} />
    </EmptyState>
  );
}

function GroupTable({ groups, periodState }) {
  const { t } = useTranslation('groups');
  const isWide = useIsWide();
  const isExtraWide = useIsExtraWide();
  const sortedGroups = sortNaturally(groups, 'name');
  const hasPendingAllocation = groups.some((group) => group.totals.pendingIntervalCount > 0);

  return (
    <>
      <ListCard>
        {isExtraWide && <GroupTableHeader />}
        {sortedGroups.map((group) => (
          <GroupRow
            key={group.id}
            group={group}
            periodState={periodState}
            isTableRow={isExtraWide}
          />
        ))}
      </ListCard>
      {hasPendingAllocation ? (
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          {t('comparison.provisional')}
        </Text>
      ) : null}
      <CreateGroupButton variant="secondary" style={isWide && styles.wideButton} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  firstGroupButton: { marginTop: spacing.md },
  wideButton: { alignSelf: 'flex-start' },
  footnote: { paddingHorizontal: spacing.xs },
});
