import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../features/auth/sessionHooks';
import { AccountSettings } from '../features/settings/components/AccountSettings';
import { DisplaySettings } from '../features/settings/components/DisplaySettings';
import { HomeDetails } from '../features/settings/components/HomeDetails';
import { SignOutButton } from '../features/settings/components/SignOutButton';
import { useIsWide } from '../shared/theme';
import { Columns, Screen, Stack } from '../shared/ui';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('navigation');
  const { email, role, home } = useCurrentUser();
  const isTenant = role === 'tenant';
  const hasSidebar = useIsWide() && !isTenant;

  return (
    <Screen
      title={t('Settings')}
      subtitle={email}
      width={isTenant ? 'page' : 'narrow'}
      onBack={hasSidebar ? undefined : navigation.goBack}
    >
      <Columns>
        <Stack>
          <DisplaySettings />
          {home && <HomeDetails home={home} />}
          {!isTenant && <SignOutButton />}
        </Stack>
        {isTenant && (
          <Stack>
            <AccountSettings onOpenPrivacy={() => navigation.navigate('Privacy')} />
            <SignOutButton />
          </Stack>
        )}
      </Columns>
    </Screen>
  );
}
