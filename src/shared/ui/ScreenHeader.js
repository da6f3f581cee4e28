import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LONG_TITLE_LENGTH, spacing, useIsWide } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';

// At a larger scale, one word of a title is wider than the space between the buttons.
const MAX_TITLE_FONT_SCALE = 1.4;

// A title can be a home's label of 80 characters, which the pinned header shows in full.
function getTitleVariant({ title, isWide, hasBack }) {
  if (title.length > LONG_TITLE_LENGTH) return isWide ? 'title' : 'subheading';
  return hasBack && !isWide ? 'title' : 'largeTitle';
}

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
        <Text
          role="heading"
          weight="extrabold"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          variant={getTitleVariant({ title, isWide, hasBack: Boolean(onBack) })}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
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
