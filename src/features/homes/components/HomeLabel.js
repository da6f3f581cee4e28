import { BatteryMediumIcon } from 'phosphor-react-native/src/icons/BatteryMedium';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../shared/theme';
import { Row, Text } from '../../../shared/ui';

export function HomeLabel({ home, variant = 'body' }) {
  const { t } = useTranslation('homes');
  const { colors } = useTheme();

  return (
    <Row gap={6} align="flex-start">
      <Text variant={variant} weight="semibold" style={styles.label}>
        {home.label}
      </Text>
      {home.hasStorage ? (
        <View role="img" aria-label={t('withStorage')} style={styles.icon}>
          <BatteryMediumIcon
            aria-hidden
            size={16}
            weight="fill"
            color={colors.tones.success.accent}
          />
        </View>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { marginTop: 3 },
  label: { flexShrink: 1 },
});
