import { ForgotPasswordForm } from '../features/auth/components/ForgotPasswordForm';

export function ForgotPasswordScreen({ navigation }) {
  return <ForgotPasswordForm onBack={() => navigation.popToTop()} />;
}
