import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAvailableSurplusW } from '../../../entities/appliance';
import { useFormat } from '../../../shared/format';
import { radius, useIsCompact, useIsWide, useTheme } from '../../../shared/theme';
import { Figure, IconTile, ListRow, Row, Sheet, Text, Touchable } from '../../../shared/ui';
import { BatteryBonusCaption } from './BatteryBonusCaption';
import { MAX_UNWRAPPED_FONT_SCALE } from './fontScale';

const FIGURES = [
  { key: 'solar', icon: SunIcon, getPowerW: (snapshot) => snapshot.pvW },
  { key: 'load', icon: HouseIcon, getPowerW: (snapshot) => snapshot.loadW },
  { key: 'surplus', icon: LightningIcon, getPowerW: getAvailableSurplusW },
];

export function PowerFigures({ snapshot }) {
  const { t } = useTranslation('live');
  const { colors } = useTheme();
  const format = useFormat();
  const isWide = useIsWide();
  const phoneFigureSize = useIsCompact() ? 'medium' : 'large';
  const [isExplaining, setIsExplaining] = useState(false);

  return (
    <View>
      <View style={styles.figures}>
        {FIGURES.map(({ key, icon: Icon, getPowerW }) => {
          const powerW = snapshot && getPowerW(snapshot);
          const name = t(`figures.${key}.name`);
          return (
            <Touchable
              key={key}
              aria-label={`${name} ${format.formatKW(powerW)}`}
              aria-haspopup="dialog"
              onPress={() => setIsExplaining(true)}
              style={styles.figure}
            >
              <Figure
                value={format.formatKWValue(powerW)}
                unit={snapshot ? 'kW' : undefined}
                size={isWide ? 'hero' : phoneFigureSize}
                maxFontSizeMultiplier={MAX_UNWRAPPED_FONT_SCALE}
                color="onSky"
              />
              <Row gap={5}>
                <Icon aria-hidden size={15} weight="fill" color={colors.onSky} />
                <Text variant="caption" weight="medium" color="onSky">
                  {name}
                </Text>
              </Row>
            </Touchable>
          );
        })}
      </View>
      {snapshot && <BatteryBonusCaption snapshot={snapshot} color="onSky" style={styles.caption} />}
      <Sheet
        visible={isExplaining}
        title={t('figures.title')}
        onClose={() => setIsExplaining(false)}
      >
        <View>
          {FIGURES.map(({ key, icon }) => (
            <ListRow
              key={key}
              leading={<IconTile icon={icon} />}
              title={t(`figures.${key}.name`)}
              subtitle={t(`figures.${key}.explanation`)}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { flexGrow: 1, minWidth: '33%', alignItems: 'center', borderRadius: radius.button },
  caption: { marginTop: 6, textAlign: 'center' },
});
