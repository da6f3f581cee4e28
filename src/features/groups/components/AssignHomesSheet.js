import { useNavigation } from '@react-navigation/native';
import { HouseLineIcon } from 'phosphor-react-native/src/icons/HouseLine';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../shared/theme';
import {
  Badge,
  Banner,
  Button,
  CheckboxRow,
  EmptyState,
  ListSkeleton,
  Row,
  SearchField,
  Sheet,
  Text,
  VirtualList,
} from '../../../shared/ui';
import { ReadView } from '../../connectivity/components/ReadView';
import { NoMatchingHome } from '../../homes/components/NoMatchingHome';
import { useHomeSearch } from '../../homes/useHomeSearch';
import { getMembershipChange } from '../assignment';
import { useHomeAssignment } from '../useHomeAssignment';

const CHANGE_TONES = { add: 'success', move: 'warning', remove: 'neutral' };

export function AssignHomesSheet({ group, onClose }) {
  const { t } = useTranslation('groups');
  const assignment = useHomeAssignment(group, onClose);
  const { read, candidates, moveCount, isDirty, saveAction } = assignment;

  const footer = (
    <>
      {moveCount > 0 ? (
        <Banner tone="warning" message={t('assign.moveCount', { count: moveCount })} />
      ) : null}
      {saveAction.errorMessage ? <Banner tone="danger" message={saveAction.errorMessage} /> : null}
      <Button
        label={t('assign.submit')}
        disabled={!isDirty}
        loading={saveAction.isLoading}
        onPress={saveAction.run}
      />
    </>
  );

  return (
    <Sheet
      visible
      scroll={false}
      title={t('assign.action')}
      isDirty={isDirty}
      onClose={onClose}
      footer={candidates.length > 0 ? footer : null}
    >
      <Text color="textSecondary" style={styles.groupName}>
        {group.name}
      </Text>
      <ReadView read={read} skeleton={<ListSkeleton />} style={styles.body}>
        {() =>
          candidates.length > 0 ? (
            <CandidateList groupId={group.id} assignment={assignment} />
          ) : (
            <NoCandidates onClose={onClose} />
          )
        }
      </ReadView>
    </Sheet>
  );
}

function NoCandidates({ onClose }) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();

  function openManageHomes() {
    onClose();
    navigation.navigate('ManageHomes');
  }

  return (
    <EmptyState
      icon={HouseLineIcon}
      title={t('assign.noHomes.title')}
      message={t('assign.noHomes.message')}
      actionLabel={t('homes:manage.title')}
      onAction={openManageHomes}
    />
  );
}

function CandidateList({ groupId, assignment: { candidates, selectedIds, setSelected } }) {
  const { t } = useTranslation('groups');
  const listRef = useRef(null);
  const { query, setQuery, matchingHomes: homes } = useHomeSearch(candidates);
  const areAllSelected = homes.length > 0 && homes.every((home) => selectedIds.has(home.id));

  function changeQuery(text) {
    setQuery(text);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <SearchField placeholder={t('homes:search')} value={query} onChangeText={changeQuery} />
      <Row justify="space-between">
        <Text variant="label" color="textSecondary" aria-live="polite" style={styles.shrink}>
          {t('assign.selectedCount', { count: selectedIds.size })}
        </Text>
        <Button
          variant="link"
          label={t(areAllSelected ? 'assign.deselectAll' : 'assign.selectAll')}
          disabled={homes.length === 0}
          onPress={() => setSelected(homes, !areAllSelected)}
          style={styles.shrink}
        />
      </Row>
      <VirtualList
        ref={listRef}
        data={homes}
        keyExtractor={(home) => home.id}
        renderItem={({ item: home }) => (
          <CandidateRow
            home={home}
            groupId={groupId}
            isSelected={selectedIds.has(home.id)}
            onChange={(isSelected) => setSelected([home], isSelected)}
          />
        )}
        ListEmptyComponent={<NoMatchingHome onShowAll={() => changeQuery('')} />}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </>
  );
}

function CandidateRow({ home, groupId, isSelected, onChange }) {
  const { t } = useTranslation('groups');
  const change = getMembershipChange(home, groupId, isSelected);
  const membership =
    change === 'move'
      ? t('assign.leaves', { name: home.groupName })
      : (home.groupName ?? t('homes:noGroup'));

  return (
    <CheckboxRow
      label={home.label}
      description={`${membership} · ${home.meterId}`}
      trailing={
        change && <Badge tone={CHANGE_TONES[change]} label={t(`assign.changes.${change}`)} />
      }
      checked={isSelected}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  groupName: { marginTop: -spacing.md },
  body: { flex: 1, gap: 0 },
  shrink: { flexShrink: 1 },
  list: { marginHorizontal: -spacing.lg },
  listContent: { paddingHorizontal: spacing.lg },
});
