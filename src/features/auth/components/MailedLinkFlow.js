import { useNavigation } from '@react-navigation/native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { LinkBreakIcon } from 'phosphor-react-native/src/icons/LinkBreak';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../shared/api/errors';
import { spacing } from '../../../shared/theme';
import { Banner, Button, Skeleton, SkeletonGroup, Stack, TextField } from '../../../shared/ui';
import { useMailedLink, useNewPasswordForm } from '../mailedLinkHooks';
import { useCurrentUser } from '../sessionHooks';
import { AuthLayout } from './AuthLayout';
import { AuthNotice } from './AuthNotice';
import { EmailField } from './EmailField';

const NOTICE_PROPS_BY_CODE = {
  link_expired: { icon: HourglassIcon, tone: 'warning' },
  link_revoked: { icon: LinkBreakIcon, tone: 'warning' },
  link_invalid: { icon: LinkBreakIcon, tone: 'warning' },
  ineligible: { icon: LinkBreakIcon, tone: 'warning' },
  link_used: { icon: CheckCircleIcon, tone: 'info' },
};

/** Checks an invitation or reset link, then asks for a password or explains why it cannot. */
export function MailedLinkFlow({ kind, token, onSavePassword }) {
  const { t } = useTranslation('auth');
  const { details, unusableCode, error, recheck } = useMailedLink(kind, token);

  if (details) {
    return (
      <AuthLayout title={t(`${kind}.title`)} message={t(`${kind}.message`, details)}>
        <NewPasswordForm
          kind={kind}
          email={details.email}
          onSavePassword={onSavePassword}
          onLinkUnusable={recheck}
        />
      </AuthLayout>
    );
  }

  return (
    <AuthLayout>
      {unusableCode && <UnusableLinkNotice kind={kind} code={unusableCode} />}
      {error && (
        <AuthNotice
          icon={CloudWarningIcon}
          title={t('linkNotChecked')}
          message={getErrorMessage(error)}
        >
          <Button label={t('ui:retry')} onPress={recheck} />
          <LeaveButton variant="link" />
        </AuthNotice>
      )}
      {!unusableCode && !error && <FormSkeleton />}
    </AuthLayout>
  );
}

function NewPasswordForm({ kind, email, onSavePassword, onLinkUnusable }) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const form = useNewPasswordForm(onSavePassword, onLinkUnusable);

  return (
    <>
      {/* A field rather than text, so that password managers save the address too. */}
      <EmailField value={email} readOnly />
      <TextField
        secure
        label={t('newPassword')}
        hint={t('passwordHint')}
        autoComplete="new-password"
        {...form.getFieldProps('password')}
      />
      {form.formError && <Banner tone="danger" message={form.formError} />}
      <Stack gap={spacing.xs}>
        <Button label={t(`${kind}.submit`)} loading={form.isSubmitting} onPress={form.submit} />
        <Button
          variant="link"
          label={t('privacyLink')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Stack>
    </>
  );
}

function UnusableLinkNotice({ kind, code }) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const canRequestLink = kind === 'reset' && !user;

  return (
    <AuthNotice
      {...NOTICE_PROPS_BY_CODE[code]}
      title={t(`${kind}.${code}.title`)}
      message={t(`${kind}.${code}.message`)}
    >
      {canRequestLink && (
        <Button
          label={t('reset.requestAgain')}
          onPress={() => navigation.replace('ForgotPassword')}
        />
      )}
      <LeaveButton variant={canRequestLink ? 'link' : 'primary'} />
    </AuthNotice>
  );
}

function LeaveButton({ variant }) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const label = t(useCurrentUser() ? 'backToApp' : 'backToSignIn');

  return <Button variant={variant} label={label} onPress={() => navigation.popToTop()} />;
}

function FormSkeleton() {
  return (
    <SkeletonGroup>
      <Stack gap={spacing.xl}>
        <Skeleton width="60%" height={28} />
        <Skeleton width="100%" height={48} />
        <Skeleton width="100%" height={48} />
        <Skeleton width="100%" height={50} />
      </Stack>
    </SkeletonGroup>
  );
}
