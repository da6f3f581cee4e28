import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme';

/** Keeps the status bar legible over a screen whose sky scrolls beneath it. */
export function SkyStatusBar({ gradient }) {
  const [color] = useTheme().colors.gradients[gradient];
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={[styles.backdrop, { height: insets.top, backgroundColor: color }]}>
      {isFocused && <StatusBar style="light" />}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
});
