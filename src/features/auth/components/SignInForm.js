import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { spacing } from '../../../shared/theme';
import { Banner, Button, Stack, TextField } from '../../../shared/ui';
import { useSignInForm } from '../hooks';
import { selectEndReason } from '../sessionSlice';
import { emailTyped } from '../typedEmailSlice';
import { EmailField } from './EmailField';

const TONE_BY_END_REASON = { expired: 'warning', accountDeleted: 'info', passwordReset: 'success' };

export function SignInForm({ onForgotPassword }) {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const endReason = useSelector(selectEndReason);
  const form = useSignInForm();

  function openResetForm() {
    dispatch(emailTyped(form.values.email));
    onForgotPassword();
  }

  return (
    <>
      {endReason in TONE_BY_END_REASON && (
        <Banner tone={TONE_BY_END_REASON[endReason]} message={t(`signIn.reason.${endReason}`)} />
      )}
      <EmailField {...form.getFieldProps('email', 'password')} />
      <TextField
        secure
        label={t('password')}
        autoComplete="current-password"
        {...form.getFieldProps('password')}
      />
      {form.formError && <Banner tone="danger" message={form.formError} />}
      <Stack gap={spacing.xs}>
        <Button label={t('signIn.submit')} loading={form.isSubmitting} onPress={form.submit} />
        <Button variant="link" label={t('signIn.forgotPassword')} onPress={openResetForm} />
      </Stack>
    </>
  );
}
