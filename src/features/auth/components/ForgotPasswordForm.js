import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../../shared/theme';
import { Banner, Button, Stack } from '../../../shared/ui';
import { useForgotPasswordForm } from '../hooks';
import { AuthLayout } from './AuthLayout';
import { AuthNotice } from './AuthNotice';
import { EmailField } from './EmailField';

export function ForgotPasswordForm({ onBack }) {
  const { t } = useTranslation('auth');
  const { form, sentTo, reset } = useForgotPasswordForm();

  if (sentTo) {
    return (
      <AuthLayout>
        <AuthNotice
          icon={EnvelopeSimpleIcon}
          tone="success"
          title={t('forgotPassword.sentTitle')}
          message={t('forgotPassword.sentMessage', { email: sentTo })}
        >
          <Button label={t('backToSignIn')} onPress={onBack} />
          <Button variant="link" label={t('forgotPassword.retry')} onPress={reset} />
        </AuthNotice>
      </AuthLayout>
    );
  }

  return (
    <AuthLayout title={t('forgotPassword.title')} message={t('forgotPassword.message')}>
      <EmailField {...form.getFieldProps('email')} />
      {form.formError && <Banner tone="danger" message={form.formError} />}
      <Stack gap={spacing.xs}>
        <Button
          label={t('forgotPassword.submit')}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
        <Button variant="link" label={t('backToSignIn')} onPress={onBack} />
      </Stack>
    </AuthLayout>
  );
}
