import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getApplianceState, getAvailableSurplusW, isProducing } from '../../../entities/appliance';
import { spacing, useTheme } from '../../../shared/theme';
import { Row, Stack, Text } from '../../../shared/ui';
import { isSunUp } from '../sceneState';
import { APPLIANCE_STATE_ICONS } from './applianceStates';
import { MAX_UNWRAPPED_FONT_SCALE } from './fontScale';
import { SurplusGauge } from './SurplusGauge';

/** Good, Marginal or Wait for `powerW`; grey and in the past tense unless `live.isCurrent`. */
export function IndicatorState({ live, powerW }) {
  const { t } = useTranslation('live');
  const { colors } = useTheme();
  const { snapshot, isCurrent, readingTimeParams } = live;

  const state = getApplianceState(snapshot, powerW);
  const reason = getReason(snapshot, state);
  const colorName = isCurrent ? state : 'wait';
  const fillColor = colors[`${colorName}Fill`];
  const currentIcon = reason === 'night' ? MoonStarsIcon : APPLIANCE_STATE_ICONS[state];
  const Icon = isCurrent ? currentIcon : ClockCounterClockwiseIcon;
  const message = isCurrent
    ? t(`indicator.current.${reason}`)
    : `${t('asOf', readingTimeParams)}. ${t(`indicator.past.${reason}`)}`;

  return (
    <Stack gap={spacing.md}>
      <Row gap={spacing.sm}>
        <View style={styles.icon}>
          <View style={[styles.halo, { backgroundColor: fillColor }]} />
          <View style={[styles.disc, { backgroundColor: fillColor }]}>
            <Icon aria-hidden size={32} weight="bold" color={colors.onButton} />
          </View>
        </View>
        <View aria-live="polite" style={styles.text}>
          <Text
            role="heading"
            aria-level={2}
            variant="largeTitle"
            color={colorName}
            maxFontSizeMultiplier={MAX_UNWRAPPED_FONT_SCALE}
            style={isCurrent && styles.currentState}
          >
            {t(isCurrent ? `state.${state}` : `pastState.${state}`)}
          </Text>
          <Text>{message}</Text>
        </View>
      </Row>
      <SurplusGauge surplusW={getAvailableSurplusW(snapshot)} powerW={powerW} color={fillColor} />
    </Stack>
  );
}

function getReason(snapshot, state) {
  if (isProducing(snapshot)) {
    return state;
  }
  return isSunUp(snapshot.at) ? 'noProduction' : 'night';
}

const styles = StyleSheet.create({
  icon: { width: 72, height: 72, marginLeft: -2, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', width: 72, height: 72, borderRadius: 36, opacity: 0.16 },
  disc: { width: 60, height: 60, borderRadius: 30, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
  currentState: { fontSize: 28, lineHeight: 34 },
});
