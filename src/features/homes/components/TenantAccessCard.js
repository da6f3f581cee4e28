import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, useIsWide } from '../../../shared/theme';
import { Badge, Button, Card, Row, Text } from '../../../shared/ui';
import { InviteSheet } from './InviteSheet';
import { RestoreButton } from './RestoreButton';
import { RevokeSheet } from './RevokeSheet';
import { TenantAccessBadge } from './TenantAccessBadge';
import { TenantAccessSummary } from './TenantAccessSummary';

export function TenantAccessCard({ home }) {
  const { t } = useTranslation('homes');
  const isWide = useIsWide();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const access = home.tenantAccess;
  // The API reports an expired invitation as the status `none` with an address.
  const status = access.status === 'none' && access.email ? 'expired' : access.status;
  const isArchived = home.status === 'archived';

  return (
    <Card style={[styles.card, isWide && styles.wideCard]}>
      <Row wrap justify="space-between">
        <Text role="heading" aria-level={2} variant="heading">
          {t('access.title')}
        </Text>
        {isArchived ? (
          <Badge tone="warning" label={t('archived')} />
        ) : (
          <TenantAccessBadge status={status} />
        )}
      </Row>
      {isArchived ? (
        <>
          <Text color="textSecondary">{t('access.archived')}</Text>
          <RestoreButton home={home} style={styles.actions} />
        </>
      ) : (
        <>
          <TenantAccessSummary access={access} status={status} />
          <AccessActions
            status={status}
            onInvite={() => setOpenSheet('invite')}
            onRevoke={() => setOpenSheet('revoke')}
          />
        </>
      )}
      {openSheet === 'invite' ? <InviteSheet home={home} onClose={closeSheet} /> : null}
      {openSheet === 'revoke' && access.status !== 'none' ? (
        <RevokeSheet home={home} onClose={closeSheet} />
      ) : null}
    </Card>
  );
}

function AccessActions({ status, onInvite, onRevoke }) {
  const { t } = useTranslation('homes');

  if (status === 'none' || status === 'expired') {
    return (
      <Button
        size="medium"
        icon={EnvelopeSimpleIcon}
        label={t(status === 'expired' ? 'access.inviteAgain' : 'access.invite')}
        onPress={onInvite}
        style={styles.actions}
      />
    );
  }
  return (
    <Row wrap gap={spacing.sm} align="stretch" style={styles.actions}>
      <Button
        variant="secondary"
        size="medium"
        label={t(status === 'active' ? 'access.changeTenant' : 'access.inviteAgain')}
        onPress={onInvite}
        style={styles.action}
      />
      <Button
        variant="danger"
        size="medium"
        label={t('access.revoke')}
        onPress={onRevoke}
        style={styles.action}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  wideCard: { flexGrow: 1 },
  actions: { marginTop: 'auto' },
  action: { flexGrow: 1, minWidth: '36%', maxWidth: '100%' },
});
