import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { WashingMachineIcon } from 'phosphor-react-native/src/icons/WashingMachine';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getApplianceState } from '../../../entities/appliance';
import {
  createStyles,
  radius,
  spacing,
  useIsCompact,
  useIsWide,
  useTheme,
} from '../../../shared/theme';
import { Row, Text, Touchable } from '../../../shared/ui';
import { MAX_UNWRAPPED_FONT_SCALE } from './fontScale';

const MIN_WIDTH_FOR_FULL_PADDING = 390;

export function HomeTiles({ live, appliances, onOpenHistory, onOpenAppliances }) {
  const { t } = useTranslation('live');

  function describeAppliances() {
    if (!appliances) return t('tiles.appliances');
    if (appliances.length === 0) return t('tiles.noAppliance');

    const isRunnable = ({ powerW }) => getApplianceState(live.snapshot, powerW) === 'good';
    const runnableCount = live.isCurrent ? appliances.filter(isRunnable).length : 0;
    return runnableCount > 0
      ? t('tiles.runnable', { count: runnableCount })
      : t('tiles.saved', { count: appliances.length });
  }

  return (
    <Row gap={spacing.md} align="stretch">
      <Tile
        icon={ChartBarIcon}
        title={t('navigation:History')}
        subtitle={t('tiles.history')}
        onPress={onOpenHistory}
      />
      <Tile
        icon={WashingMachineIcon}
        title={t('navigation:Appliances')}
        subtitle={describeAppliances()}
        onPress={onOpenAppliances}
      />
    </Row>
  );
}

function Tile({ icon: Icon, title, subtitle, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isWide = useIsWide();
  const isCompact = useIsCompact(MIN_WIDTH_FOR_FULL_PADDING);
  const isSubtitleHidden = useIsCompact();

  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, isWide && styles.wideTile, isCompact && styles.compactTile]}
    >
      <Icon
        aria-hidden
        size={isCompact ? 22 : 26}
        weight="duotone"
        color={colors.link}
        duotoneColor={colors.link}
      />
      <View style={styles.text}>
        <Text
          weight="bold"
          color="link"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_UNWRAPPED_FONT_SCALE}
        >
          {title}
        </Text>
        {!isSubtitleHidden && (
          <Text variant="small" color="link">
            {subtitle}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  wideTile: { gap: spacing.md, padding: spacing.lg },
  compactTile: { gap: 6, paddingHorizontal: 10 },
  text: { flex: 1, gap: 2 },
}));
