import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SkyStatusBar } from '../../../shared/scene';
import { spacing, useIsWide, useTheme } from '../../../shared/theme';
import { Columns, Screen, Stack } from '../../../shared/ui';

const CARD_OVERLAP = 34;
// The darker stops span the header and figures, so that their white text keeps its contrast.
const DAY_GRADIENT_LOCATIONS = [0, 0.66, 1];

/**
 * Home Now's frame. On a phone, `mainCard` overlaps the sky and `tiles` are pinned; in the wide
 * layout both are beside the scene, and `children` form a row beneath it.
 */
export function SkyLayout({
  isDaylight,
  header,
  figures,
  scene,
  mainCard,
  tiles,
  lastCard,
  onRefresh,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const skyColors = isDaylight ? colors.gradients.day : colors.gradients.night;
  const contentStyle = isWide ? styles.wideContent : styles.content;

  return (
    <View style={styles.screen}>
      <Screen width="full" padded={false} footer={!isWide && tiles} onRefresh={onRefresh}>
        <View>
          <LinearGradient
            colors={skyColors}
            locations={isDaylight ? DAY_GRADIENT_LOCATIONS : undefined}
            style={{ paddingTop: insets.top + (isWide ? 32 : spacing.lg) }}
          >
            <Stack style={contentStyle}>{header}</Stack>
            {isWide ? (
              <View style={[contentStyle, styles.wideHero]}>
                <View style={styles.wideScene}>
                  {figures}
                  {scene}
                </View>
                <Stack style={styles.wideCard}>
                  {mainCard}
                  {tiles}
                </Stack>
              </View>
            ) : (
              <View style={styles.hero}>
                <View style={styles.content}>{figures}</View>
                {scene}
              </View>
            )}
          </LinearGradient>
          <Stack style={[contentStyle, styles.cards]}>
            {!isWide && mainCard}
            <Columns>{children}</Columns>
            {lastCard}
          </Stack>
        </View>
      </Screen>
      <SkyStatusBar color={skyColors[0]} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { width: '100%', maxWidth: 640, alignSelf: 'center', paddingHorizontal: spacing.lg },
  hero: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    paddingTop: spacing.md,
    paddingBottom: CARD_OVERLAP - spacing.xs,
  },
  cards: { marginTop: -CARD_OVERLAP, paddingBottom: spacing.lg },
  wideContent: {
    width: '100%',
    maxWidth: 1088,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
  },
  wideHero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 40,
    paddingTop: spacing.xl,
    paddingBottom: CARD_OVERLAP + spacing.lg,
  },
  wideScene: { flex: 4, gap: spacing.md },
  wideCard: { flex: 3 },
});
