import { MailedLinkFlow } from '../features/auth/components/MailedLinkFlow';
import { useConfirmPasswordReset } from '../features/auth/mailedLinkHooks';

export function ResetPasswordScreen({ route }) {
  const token = route.params?.token;
  const savePassword = useConfirmPasswordReset(token);

  return <MailedLinkFlow key={token} kind="reset" token={token} onSavePassword={savePassword} />;
}
