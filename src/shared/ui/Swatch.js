import { StyleSheet, View } from 'react-native';

export function Swatch({ color, style }) {
  return <View style={[styles.swatch, { backgroundColor: color }, style]} />;
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
