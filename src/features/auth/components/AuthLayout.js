import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Scene, Sky, SkyStatusBar } from '../../../shared/scene';
import { createStyles, radius, spacing, useIsWide } from '../../../shared/theme';
import { Screen, Stack, Text } from '../../../shared/ui';

const SCENE_FLOWS = ['solar', 'export'];
const MIN_HEIGHT_FOR_SCENE = 720;
const ILLUSTRATED_SOC_PCT = 60;

/** The frame of the signed-out screens: the brand on a sky, above or beside a form. */
export function AuthLayout({ title, message, note, children }) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const { height } = useWindowDimensions();
  // With the keyboard open, the form takes the brand's space so that its button stays visible.
  const hasBrand = !useIsKeyboardOpen() || isWide;
  const hasScene = isWide || height >= MIN_HEIGHT_FOR_SCENE;
  const gradient = hasBrand && hasScene ? 'day' : 'card';

  return (
    <View style={styles.fill}>
      <Screen width="bleed" padded={false} style={styles.screen}>
        <View style={[styles.page, isWide && styles.widePage]}>
          <Sky
            gradient={gradient}
            style={[styles.sky, isWide ? styles.wideSky : { paddingTop: insets.top }]}
          >
            {hasBrand && (
              <View style={isWide ? styles.wideBrand : styles.brand}>
                <View style={[styles.wordmark, !hasScene && styles.wordmarkAlone]}>
                  <Text variant="display" color="onSky">
                    Voisol
                  </Text>
                  <Text variant="subheading" weight="medium" color="onSky">
                    {t('tagline')}
                  </Text>
                </View>
                {hasScene && (
                  <Scene sky="sunny" flows={SCENE_FLOWS} hasBattery socPct={ILLUSTRATED_SOC_PCT} />
                )}
              </View>
            )}
          </Sky>
          <View style={isWide ? styles.widePanel : styles.panel}>
            <Stack gap={spacing.lg} style={styles.form}>
              {title && (
                <Stack gap={spacing.xs}>
                  <Text role="heading" variant="largeTitle">
                    {title}
                  </Text>
                  {message && <Text color="textSecondary">{message}</Text>}
                </Stack>
              )}
              {children}
            </Stack>
            {note && (
              <Text variant="caption" color="textSecondary" align="center">
                {note}
              </Text>
            )}
          </View>
        </View>
      </Screen>
      <SkyStatusBar gradient={gradient} />
    </View>
  );
}

function useIsKeyboardOpen() {
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    // Android has no "will" events.
    const timing = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${timing}Show`, () => setIsOpen(true)),
      Keyboard.addListener(`keyboard${timing}Hide`, () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isOpen;
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  screen: { backgroundColor: colors.card },
  page: { flexGrow: 1 },
  widePage: { flexDirection: 'row' },
  sky: { alignItems: 'center', paddingBottom: radius.sheet },
  wideSky: { flex: 6, justifyContent: 'center', padding: 48 },
  brand: { width: '100%', maxWidth: 448 },
  wideBrand: { width: '100%', maxWidth: 600, gap: spacing.xl },
  wordmark: { paddingTop: spacing.xl, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  wordmarkAlone: { paddingBottom: 32 },
  panel: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    marginTop: -radius.sheet,
    padding: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  widePanel: { flex: 5, justifyContent: 'center', gap: spacing.xl, padding: 48 },
  form: { width: '100%', maxWidth: 400, alignSelf: 'center' },
}));
