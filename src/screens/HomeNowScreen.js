import { useCurrentUser } from '../features/auth/sessionHooks';
import { LinkedHome } from '../features/live/components/LinkedHome';
import { NotLinkedHome } from '../features/live/components/NotLinkedHome';

export function HomeNowScreen({ navigation }) {
  const { home } = useCurrentUser();
  const openSettings = () => navigation.navigate('Settings');

  if (!home) {
    return <NotLinkedHome onOpenSettings={openSettings} />;
  }
  return (
    <LinkedHome
      home={home}
      onOpenSettings={openSettings}
      onOpenHistory={() => navigation.navigate('History')}
      onOpenAppliances={() => navigation.navigate('Appliances')}
    />
  );
}
