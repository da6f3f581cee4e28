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
  groupName: { flex: 2 },
  meterId: { flex: 2, minWidth: 136 },
  peakKWp: { flex: 1.3 },
  storage: { flex: 1.3 },
  tenant: { flex: 1.4, alignItems: 'flex-start' },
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
  const tenantText = t(`manage.tenant.${home.tenantAccess.status}`);

  return (
    <View>
      <HomeLabel home={home} />
      <Text variant="caption" color="textSecondary">
        {formatSummary(home)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {home.status === 'archived' ? home.meterId : `${home.meterId} · ${tenantText}`}
      </Text>
    </View>
  );
}

function TableCells({ home }) {
  const { t } = useTranslation('homes');
  const { formatPeakPower, formatStorage } = useHomeFormat();
  const columns = useFittingColumns(COLUMNS, OPTIONAL_COLUMNS);
  const cells = {
    label: <HomeLabel home={home} />,
    groupName: <Text numberOfLines={2}>{home.groupName ?? t('noGroup')}</Text>,
    meterId: <Text numberOfLines={2}>{home.meterId}</Text>,
    peakKWp: <Text>{formatPeakPower(home.peakKWp)}</Text>,
    storage: <Text>{formatStorage(home)}</Text>,
    tenant: <TenantAccessBadge status={home.tenantAccess.status} />,
  };

  return <TableRow columns={columns} renderCell={(name) => cells[name]} />;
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
  actionColumn: { width: ACTION_COLUMN_WIDTH, alignItems: 'flex-end' },
  editButton: { marginRight: -spacing.sm },
});
