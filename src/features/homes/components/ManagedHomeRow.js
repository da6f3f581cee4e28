import { useLinkProps, useNavigation } from '@react-navigation/native';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useIsWide } from '../../../shared/theme';
import {
  IconButton,
  Row,
  TableHeader,
  TableRow,
  Text,
  Touchable,
  useFittingColumns,
} from '../../../shared/ui';
import { useHomeFormat } from '../useHomeFormat';
import { HomeLabel } from './HomeLabel';
import { RestoreButton } from './RestoreButton';
import { TenantAccessBadge } from './TenantAccessBadge';

const COLUMNS = {
  label: { flex: 3 },
  groupName: { flex: 2.15 },
  meterId: { flex: 2, minWidth: 136 },
  peakKWp: { flex: 1.25 },
  storage: { flex: 1.25 },
  tenant: { flex: 1.25, alignItems: 'flex-start' },
};
const OPTIONAL_COLUMNS = ['storage'];
const ACTION_COLUMN_WIDTH = 80;

export function ManagedHomeHeader() {
  const { t } = useTranslation('homes');
  const columns = useFittingColumns(COLUMNS, OPTIONAL_COLUMNS);

  return (
    <TableHeader
      columns={columns}
      getTitle={(name) => t(`manage.columns.${name}`)}
      style={styles.header}
    />
  );
}

export function ManagedHomeRow({ home }) {
  const { t } = useTranslation('homes');
  const isWide = useIsWide();
  const navigation = useNavigation();
  const linkProps = useLinkProps({ screen: 'HomeDetail', params: { homeId: home.id } });

  return (
    <Row gap={isWide ? spacing.md : spacing.xs}>
      <Touchable highlight {...linkProps} style={styles.summary}>
        {isWide ? <TableCells home={home} /> : <SummaryLines home={home} />}
      </Touchable>
      <View style={isWide && styles.actionColumn}>
        {home.status === 'archived' ? (
          // The key resets the button's loading state when FlashList recycles this row.
          <RestoreButton key={home.id} home={home} variant="link" />
        ) : (
          <IconButton
            variant="plain"
            icon={PencilSimpleIcon}
            iconWeight="regular"
            label={t('manage.edit', { label: home.label })}
            onPress={() => navigation.navigate('HomeForm', { homeId: home.id })}
            style={styles.editButton}
          />
        )}
      </View>
    </Row>
  );
}

function SummaryLines({ home }) {
  const { t } = useTranslation('homes');
  const { formatSummary } = useHomeFormat();
  const { status } = home.tenantAccess;

  return (
    <View>
      <HomeLabel home={home} />
      <Text variant="caption" color="textSecondary">
        {formatSummary(home)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('meterSummary', { meterId: home.meterId })}
      </Text>
      {status === 'none' ? null : (
        <TenantAccessBadge
          status={status}
          label={t(`manage.tenant.${status}`)}
          style={styles.badge}
        />
      )}
    </View>
  );
}

function TableCells({ home }) {
  const { t } = useTranslation('homes');
  const { formatPeakPower, formatStorage } = useHomeFormat();
  const columns = useFittingColumns(COLUMNS, OPTIONAL_COLUMNS);
  const { status } = home.tenantAccess;
  const cells = {
    label: <HomeLabel home={home} />,
    groupName: <Cell isAbsent={!home.groupName}>{home.groupName ?? t('noGroup')}</Cell>,
    meterId: <Cell>{home.meterId}</Cell>,
    peakKWp: <Cell>{formatPeakPower(home.peakKWp)}</Cell>,
    storage: <Cell isAbsent={!home.hasStorage}>{formatStorage(home)}</Cell>,
    tenant:
      status === 'none' ? (
        <Cell isAbsent>{t('access.status.none')}</Cell>
      ) : (
        <TenantAccessBadge status={status} />
      ),
  };

  return <TableRow columns={columns} renderCell={(name) => cells[name]} />;
}

function Cell({ isAbsent = false, children }) {
  return <Text color={isAbsent ? 'textSecondary' : 'text'}>{children}</Text>;
}

const styles = StyleSheet.create({
  header: { marginRight: ACTION_COLUMN_WIDTH + spacing.md },
  summary: {
    flex: 1,
    justifyContent: 'center',
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
    outlineOffset: -2,
  },
  badge: { alignSelf: 'flex-start', marginTop: 6 },
  actionColumn: { width: ACTION_COLUMN_WIDTH, alignItems: 'flex-end' },
  editButton: { marginRight: -spacing.sm },
});
