import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MARGINAL_POWER_RATIO } from '../../../entities/appliance';
import { useFormat } from '../../../shared/format';
import { createStyles } from '../../../shared/theme';
import { ProgressBar, Text } from '../../../shared/ui';
import { useApplianceFormat } from '../../appliances/useApplianceFormat';

// The fractions of the bar at which the state becomes good and marginal.
const GOOD_POSITION = 0.8;
const MARGINAL_POSITION = GOOD_POSITION * MARGINAL_POWER_RATIO;

export function SurplusGauge({ surplusW, powerW, color }) {
  const { t } = useTranslation('live');
  const { formatKW } = useFormat();
  const { formatWatts } = useApplianceFormat();
  const styles = useStyles();
  const formatPower = powerW < 1000 ? formatWatts : formatKW;

  return (
    <View>
      <View aria-hidden>
        <ProgressBar value={(surplusW / powerW) * GOOD_POSITION} color={color} />
        {[MARGINAL_POSITION, GOOD_POSITION].map((position) => (
          <View key={position} style={[styles.tick, { left: `${position * 100}%` }]} />
        ))}
      </View>
      <View style={styles.labels}>
        <Text aria-hidden variant="small" color="textSecondary" style={styles.label}>
          {formatPower(powerW * MARGINAL_POWER_RATIO)}
        </Text>
        <Text variant="small" color="textSecondary" style={styles.label}>
          {t('indicator.needed', { power: formatPower(powerW) })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tick: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 3,
    marginLeft: -1.5,
    backgroundColor: colors.card,
  },
  labels: { flexDirection: 'row', justifyContent: 'flex-end', marginTop: 4 },
  // Right-aligned at this width, each label is centred under its tick.
  label: { width: '40%', textAlign: 'center' },
}));
