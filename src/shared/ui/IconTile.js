import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../theme';

export function IconTile({ icon: Icon, tone = 'info', size = 44, style }) {
  const { background, accent } = useTheme().colors.tones[tone];

  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: background }, style]}>
      <Icon aria-hidden size={Math.round(size * 0.55)} weight="duotone" color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
});
