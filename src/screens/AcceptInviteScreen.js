import { MailedLinkFlow } from '../features/auth/components/MailedLinkFlow';
import { useAcceptInvitation } from '../features/auth/mailedLinkHooks';

export function AcceptInviteScreen({ route }) {
  const token = route.params?.token;
  const savePassword = useAcceptInvitation(token);

  return (
    <MailedLinkFlow key={token} kind="invitation" token={token} onSavePassword={savePassword} />
  );
}
