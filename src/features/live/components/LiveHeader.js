import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../shared/theme';
import { IconButton, Row, Text } from '../../../shared/ui';

export function LiveHeader({ title, readingTime, isCurrent, onOpenSettings }) {
  const { t } = useTranslation('live');
  const { colors } = useTheme();
  const dotColor = isCurrent ? colors.liveDot : colors.staleDot;

  return (
    <Row gap={12}>
      <View style={styles.titles}>
        <Text role="heading" variant="largeTitle" color="onSky" numberOfLines={2}>
          {title}
        </Text>
        <Row gap={6} style={styles.status}>
          {readingTime && (
            <>
              <View style={[styles.dot, { backgroundColor: dotColor }]} />
              <Text variant="caption" weight="medium" color="onSky" style={styles.statusText}>
                {t('lastReading', { time: readingTime })}
              </Text>
            </>
          )}
        </Row>
      </View>
      <IconButton
        icon={GearSixIcon}
        iconWeight="fill"
        variant="onSky"
        label={t('navigation:Settings')}
        onPress={onOpenSettings}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  status: { minHeight: 20 },
  statusText: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
