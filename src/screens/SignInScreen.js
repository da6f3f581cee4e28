import { useTranslation } from 'react-i18next';

import { AuthLayout } from '../features/auth/components/AuthLayout';
import { SignInForm } from '../features/auth/components/SignInForm';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');

  return (
    <AuthLayout title={t('signIn.title')} note={t('signIn.noAccount')}>
      <SignInForm onForgotPassword={() => navigation.navigate('ForgotPassword')} />
    </AuthLayout>
  );
}
