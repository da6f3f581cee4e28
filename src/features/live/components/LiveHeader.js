import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LONG_TITLE_LENGTH, spacing, useTheme } from '../../../shared/theme';
import { IconButton, Row, Text } from '../../../shared/ui';

export function LiveHeader({ title, subtitle, dotColorName, onOpenSettings }) {
  const { t } = useTranslation('navigation');
  const { colors } = useTheme();
  const titleVariant = title.length > LONG_TITLE_LENGTH ? 'heading' : 'largeTitle';

  return (
    <Row gap={spacing.md} align="flex-start">
      <View style={styles.titles}>
        <Text role="heading" variant={titleVariant} weight="extrabold" color="onSky">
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
