import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '../features/connectivity/components/OfflineBanner';
import { ReadView } from '../features/connectivity/components/ReadView';
import {
  AddHomeButton,
  NoHomesState,
  PasteHomesButton,
} from '../features/homes/components/AddHomeActions';
import {
  ManagedHomeList,
  ManagedHomeListSkeleton,
} from '../features/homes/components/ManagedHomeList';
import { useHomes } from '../features/homes/hooks';
import { useIsWide } from '../shared/theme';
import { Screen } from '../shared/ui';

export function ManageHomesScreen({ navigation }) {
  const { t } = useTranslation('homes');
  const isWide = useIsWide();
  const read = useHomes();
  const hasHomes = read.data?.length > 0;

  const addHome = () => navigation.navigate('HomeForm');
  const pasteHomes = () => navigation.navigate('PasteHomes');

  const actions = (
    <>
      <PasteHomesButton onPress={pasteHomes} />
      {isWide ? <AddHomeButton size="medium" onPress={addHome} /> : null}
    </>
  );

  return (
    <Screen
      title={t('manage.title')}
      width="full"
      scroll={!hasHomes}
      onBack={isWide ? undefined : () => navigation.goBack()}
      actions={hasHomes ? actions : null}
      footer={hasHomes && !isWide ? <AddHomeButton onPress={addHome} /> : null}
    >
      <OfflineBanner reads={[read]} />
      <ReadView
        read={read}
        skeleton={<ManagedHomeListSkeleton />}
        style={hasHomes ? styles.list : styles.empty}
      >
        {(homes) =>
          hasHomes ? (
            <ManagedHomeList homes={homes} onRefresh={read.refetch} />
          ) : (
            <NoHomesState onAdd={addHome} onPaste={pasteHomes} />
          )
        }
      </ReadView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  empty: { flexGrow: 1 },
});
