import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Sets the title of the browser tab, once `title` is defined. */
export function usePageTitle(title) {
  const navigation = useNavigation();

  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
}
