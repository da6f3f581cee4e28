import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../../shared/theme';
import { ListCard, ListRow, Row, SectionHeader, SegmentedControl, Text } from '../../../shared/ui';
import { useLanguage, usePreferences } from '../../preferences/hooks';

const LANGUAGE_OPTIONS = [
  { value: 'fr', label: 'Français' },
  { value: 'en', label: 'English' },
];
const CHART_UNIT_OPTIONS = ['kWh', 'kW'].map((unit) => ({ value: unit, label: unit }));
const THEMES = ['auto', 'light', 'dark'];
const MIN_LABEL_WIDTH = 120;

export function DisplaySettings() {
  const { t } = useTranslation('settings');
  const { chartUnit, theme, setPreferences } = usePreferences();
  const { language, chooseLanguage } = useLanguage();

  return (
    <>
      <SectionHeader title={t('display')} />
      <ListCard>
        <SegmentedRow
          icon={TranslateIcon}
          label={t('language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={chooseLanguage}
        />
        <SegmentedRow
          icon={RulerIcon}
          label={t('chartUnit')}
          options={CHART_UNIT_OPTIONS}
          value={chartUnit}
          onChange={(value) => setPreferences({ chartUnit: value })}
        />
        <SegmentedRow
          icon={MoonIcon}
          label={t('theme.title')}
          options={THEMES.map((value) => ({ value, label: t(`theme.${value}`) }))}
          value={theme}
          onChange={(value) => setPreferences({ theme: value })}
        />
      </ListCard>
      <Text variant="caption" color="textSecondary" style={styles.note}>
        {t('chartUnitNote')}
      </Text>
    </>
  );
}

/** On a narrow screen, or with large text, the control wraps to a line of its own. */
function SegmentedRow({ icon, ...controlProps }) {
  const flexBasis = MIN_LABEL_WIDTH * useWindowDimensions().fontScale;

  return (
    <Row wrap style={styles.row}>
      <ListRow icon={icon} title={controlProps.label} style={[styles.label, { flexBasis }]} />
      <SegmentedControl {...controlProps} style={styles.control} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  label: { flexGrow: 1, minHeight: 0, paddingVertical: 0 },
  note: { marginTop: -spacing.xs, paddingHorizontal: spacing.xs },
  control: { flexGrow: 1, flexBasis: 192, maxWidth: 320 },
});
