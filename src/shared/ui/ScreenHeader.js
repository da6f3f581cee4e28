import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsWide } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';

export function ScreenHeader({ title, subtitle, onBack, actions, style }) {
  const { t } = useTranslation('ui');
  const isWide = useIsWide();

  return (
    <Row style={[styles.header, isWide && styles.wideHeader, style]}>
      {onBack ? (
        <IconButton
          variant="plain"
          icon={CaretLeftIcon}
          label={t('back')}
          onPress={onBack}
          style={styles.back}
        />
      ) : null}
      <View style={styles.titles}>
        <Text role="heading" variant={onBack && !isWide ? 'title' : 'largeTitle'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions ? <Row gap={spacing.md}>{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingTop: spacing.md, paddingBottom: spacing.sm },
  wideHeader: { minHeight: 80, paddingTop: spacing.xl, paddingBottom: spacing.md },
  back: { marginLeft: -spacing.md },
  titles: { flex: 1 },
});
