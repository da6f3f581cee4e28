import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sky, SkyStatusBar } from '../../../shared/scene';
import { spacing, useIsWide } from '../../../shared/theme';
import { Columns, Screen, Stack } from '../../../shared/ui';

const CARD_OVERLAP = 34;
const NARROW_MAX_WIDTH = 640;

/**
 * Home Now's frame. On a phone, `mainCard` overlaps the sky and `tiles` are pinned; in the wide
 * layout both are beside the scene, and `children` form a row beneath it. A layout change therefore
 * remounts `mainCard` and `tiles`, which must hold no state.
 */
export function SkyLayout({
  sky,
  header,
  figures,
  scene,
  mainCard,
  tiles,
  lastCard,
  onRefresh,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const gradient = sky === 'night' ? 'night' : 'day';
  const contentStyle = isWide ? styles.wideContent : styles.content;
  const hasCardsBelowSky = !isWide || Boolean(children);

  return (
    <View style={styles.screen}>
      <Screen
        width="bleed"
        padded={false}
        footer={!isWide && tiles && <View style={styles.footer}>{tiles}</View>}
        onRefresh={onRefresh}
      >
        <View style={styles.page}>
          <Sky
            gradient={gradient}
            style={[
              { paddingTop: insets.top + (isWide ? 32 : spacing.lg) },
              isWide && styles.wideSky,
            ]}
          >
            <Stack style={contentStyle}>{header}</Stack>
            <View style={isWide ? [contentStyle, styles.wideHero] : styles.hero}>
              <View style={isWide && styles.wideScene}>
                <View style={!isWide && styles.content}>{figures}</View>
                {scene}
              </View>
              {isWide && (
                <Stack style={styles.wideCard}>
                  {mainCard}
                  {tiles}
                </Stack>
              )}
            </View>
          </Sky>
          {hasCardsBelowSky && (
            <Stack style={[contentStyle, styles.cards, isWide && styles.wideCards]}>
              {!isWide && mainCard}
              <Columns>{children}</Columns>
              {lastCard}
            </Stack>
          )}
        </View>
      </Screen>
      <SkyStatusBar gradient={gradient} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  page: { flexGrow: 1 },
  wideSky: { flexGrow: 1 },
  content: {
    width: '100%',
    maxWidth: NARROW_MAX_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  hero: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    paddingTop: spacing.md,
    paddingBottom: CARD_OVERLAP - spacing.xs,
  },
  cards: { marginTop: -CARD_OVERLAP, paddingBottom: spacing.lg },
  footer: { width: '100%', maxWidth: NARROW_MAX_WIDTH - 2 * spacing.lg, alignSelf: 'center' },
  wideContent: {
    width: '100%',
    maxWidth: 1088,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
  },
  wideHero: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 40,
    paddingTop: spacing.xl,
    paddingBottom: CARD_OVERLAP + spacing.lg,
  },
  wideScene: { flex: 4, gap: spacing.md },
  wideCards: { paddingBottom: 40 },
  wideCard: { flex: 3 },
});
