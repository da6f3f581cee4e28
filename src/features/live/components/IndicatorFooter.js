import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { PlugIcon } from 'phosphor-react-native/src/icons/Plug';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_APPLIANCE } from '../../../entities/appliance';
import { spacing, useIsCompact } from '../../../shared/theme';
import { Chip, Row, Text } from '../../../shared/ui';
import { getApplianceIcon } from '../../appliances/presets';
import { useApplianceFormat } from '../../appliances/useApplianceFormat';
import { useRecommendedWindow } from '../useRecommendedWindow';

// Beyond either limit, the chip and the recommended window do not fit side by side.
const MIN_WIDTH_FOR_ONE_ROW = 390;
const MAX_LABEL_LENGTH_FOR_ONE_ROW = 17;

/** The chip that opens the appliance picker, and the recommended window of `appliance`. */
export function IndicatorFooter({ appliance, surplusProfileW, now, onOpenPicker }) {
  const { t } = useTranslation('live');
  const { formatWatts } = useApplianceFormat();
  const isCompact = useIsCompact(MIN_WIDTH_FOR_ONE_ROW);
  const recommendedWindow = useRecommendedWindow({
    appliance: appliance ?? DEFAULT_APPLIANCE,
    surplusProfileW,
    now,
  });
  const label =
    appliance?.name ?? t('picker.default', { power: formatWatts(DEFAULT_APPLIANCE.powerW) });
  const isStacked = isCompact || label.length > MAX_LABEL_LENGTH_FOR_ONE_ROW;

  return (
    <Row wrap={isStacked} justify="space-between" gap={spacing.xs}>
      <Chip
        label={label}
        icon={appliance ? getApplianceIcon(appliance.name) : PlugIcon}
        trailingIcon={appliance ? CaretDownIcon : PlusIcon}
        aria-haspopup="dialog"
        accessibilityHint={t(appliance ? 'picker.title' : 'appliances:add')}
        onPress={onOpenPicker}
        style={styles.chip}
      />
      {recommendedWindow && (
        <View accessible style={isStacked ? styles.windowRow : styles.windowColumn}>
          <Text variant="small" color="textSecondary">
            {recommendedWindow.label}
          </Text>
          <Text weight="bold">{recommendedWindow.range}</Text>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
  windowColumn: { alignItems: 'flex-end' },
  windowRow: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
