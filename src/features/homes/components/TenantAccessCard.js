import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../../shared/format';
import { spacing, useIsWide } from '../../../shared/theme';
import { countLocalDays, getParisDate, useToday } from '../../../shared/time';
import { Badge, Button, Card, Row, Stack, Text } from '../../../shared/ui';
import { InviteSheet } from './InviteSheet';
import { RestoreButton } from './RestoreButton';
import { RevokeSheet } from './RevokeSheet';
import { TenantAccessBadge } from './TenantAccessBadge';

export function TenantAccessCard({ home }) {
  const { t } = useTranslation('homes');
  const isWide = useIsWide();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const access = home.tenantAccess;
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
          <TenantAccessBadge status={access.status} />
        )}
      </Row>
      {isArchived ? (
        <>
          <Text color="textSecondary">{t('access.archived')}</Text>
          <RestoreButton home={home} style={styles.actions} />
        </>
      ) : (
        <>
          <AccessSummary access={access} />
          <AccessActions
            access={access}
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

function AccessSummary({ access }) {
  const { t } = useTranslation('homes');
  const { formatDate } = useFormat();
  const today = useToday();

  if (!access.email) {
    return <Text color="textSecondary">{t('access.none')}</Text>;
  }

  const describeInvitation = () => {
    const date = formatDate(getParisDate(access.invitedAt), 'dayMonth');
    const count = countLocalDays(today, getParisDate(access.expiresAt)) - 1;
    return count > 0 ? t('access.sent', { date, count }) : t('access.sentLastDay', { date });
  };

  const describeHistory = () =>
    access.historyFrom
      ? t('access.historyFrom', { date: formatDate(access.historyFrom) })
      : t('access.fullHistory');

  return (
    <Stack gap={0}>
      <Text selectable>{access.email}</Text>
      {access.status === 'invited' ? (
        <Text variant="caption" color="textSecondary">
          {describeInvitation()}
        </Text>
      ) : null}
      <Text variant="caption" color={access.status === 'none' ? 'marginal' : 'textSecondary'}>
        {access.status === 'none' ? t('access.expired') : describeHistory()}
      </Text>
    </Stack>
  );
}

function AccessActions({ access, onInvite, onRevoke }) {
  const { t } = useTranslation('homes');

  if (access.status === 'none') {
    return (
      <Button
        size="medium"
        icon={EnvelopeSimpleIcon}
        label={t(access.email ? 'access.inviteAgain' : 'access.invite')}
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
        label={t(access.status === 'active' ? 'access.changeTenant' : 'access.inviteAgain')}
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
  card: { gap: spacing.sm },
  wideCard: { flexGrow: 1 },
  actions: { marginTop: spacing.xs },
  action: { flexGrow: 1, minWidth: '36%', maxWidth: '100%' },
});
