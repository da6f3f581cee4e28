import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../shared/theme';
import { IconButton, Row, Text } from '../../../shared/ui';

export function LiveHeader({ title, subtitle, dotColorName, onOpenSettings }) {
  const { t } = useTranslation('navigation');
  const { colors } = useTheme();

  return (
    <Row gap={12}>
      <View style={styles.titles}>
        <Text role="heading" variant="largeTitle" color="onSky" numberOfLines={2}>
          {title}
        </Text>
        <Row gap={6}>
          {dotColorName && <View style={[styles.dot, { backgroundColor: colors[dotColorName] }]} />}
          <Text variant="caption" weight="medium" color="onSky" style={styles.subtitle}>
            {subtitle}
          </Text>
        </Row>
      </View>
      <IconButton
        icon={GearSixIcon}
        iconWeight="fill"
        variant="onSky"
        label={t('Settings')}
        onPress={onOpenSettings}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, gap: 2 },
  subtitle: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
