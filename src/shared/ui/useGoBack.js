import { useNavigation } from '@react-navigation/native';

/** Returns a Back handler that opens `fallbackRoute` when the screen was opened by a link. */
export function useGoBack(fallbackRoute, fallbackParams) {
  const navigation = useNavigation();

  return () => {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.replace(fallbackRoute, fallbackParams);
    }
  };
}
