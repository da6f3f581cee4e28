import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useIsWide } from '../../../shared/theme';
import { IconButton, Row, Text, Touchable } from '../../../shared/ui';
import { useHomeFormat, useHomeSummary } from '../homeSummary';
import { HomeLabel } from './HomeLabel';
import { RestoreButton } from './RestoreButton';
import { TenantAccessBadge } from './TenantAccessBadge';

const COLUMN_FLEX = { label: 3, groupName: 2, meterId: 2, peakKWp: 1.4, storage: 1.4, tenant: 1.4 };

export function HomeTableHeader() {
  const { t } = useTranslation('homes');

  return (
    <Row gap={spacing.md} style={styles.tableHeader}>
      {Object.entries(COLUMN_FLEX).map(([name, flex]) => (
        <Text key={name} variant="small" weight="semibold" color="textSecondary" style={{ flex }}>
          {t(`manage.columns.${name}`)}
        </Text>
      ))}
      <View style={styles.actionColumn} />
    </Row>
  );
}

export function HomeRow({ home, onOpen, onEdit }) {
  const { t } = useTranslation('homes');
  const isWide = useIsWide();

  return (
    <Row gap={spacing.md}>
      <Touchable highlight onPress={() => onOpen(home.id)} style={styles.summary}>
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
            onPress={() => onEdit(home.id)}
            style={styles.editButton}
          />
        )}
      </View>
    </Row>
  );
}

function SummaryLines({ home }) {
  const { t } = useTranslation('homes');
  const describeHome = useHomeSummary();
  const tenantText = t(`manage.tenant.${home.tenantAccess.status}`);

  return (
    <View>
      <HomeLabel home={home} />
      <Text variant="caption" color="textSecondary">
        {describeHome(home)}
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
  const texts = {
    groupName: home.groupName ?? t('noGroup'),
    meterId: home.meterId,
    peakKWp: formatPeakPower(home.peakKWp),
    storage: formatStorage(home),
  };

  return (
    <Row gap={spacing.md}>
      <HomeLabel home={home} style={{ flex: COLUMN_FLEX.label }} />
      {Object.entries(texts).map(([name, text]) => (
        <Text key={name} numberOfLines={2} style={[styles.cell, { flex: COLUMN_FLEX[name] }]}>
          {text}
        </Text>
      ))}
      <Row style={{ flex: COLUMN_FLEX.tenant }}>
        <TenantAccessBadge status={home.tenantAccess.status} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tableHeader: { paddingVertical: spacing.md },
  summary: {
    flex: 1,
    justifyContent: 'center',
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
    outlineOffset: -2,
  },
  cell: { fontSize: 14 },
  actionColumn: { width: 100, alignItems: 'flex-end' },
  editButton: { marginRight: -spacing.sm },
});
