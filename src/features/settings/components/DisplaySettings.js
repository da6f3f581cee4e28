import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListCard, ListRow, SectionHeader, SegmentedControl } from '../../../shared/ui';
import { useLanguage, usePreferences } from '../../preferences/hooks';

const LANGUAGE_OPTIONS = [
  { value: 'fr', label: 'Français' },
  { value: 'en', label: 'English' },
];
const CHART_UNIT_OPTIONS = ['kWh', 'kW'].map((unit) => ({ value: unit, label: unit }));
const THEMES = ['auto', 'light', 'dark'];

export function DisplaySettings() {
  const { t } = useTranslation('settings');
  const { chartUnit, theme, setPreferences } = usePreferences();
  const { language, chooseLanguage } = useLanguage();

  return (
    <>
      <SectionHeader title={t('display')} />
      <ListCard>
        <ChoiceRow
          icon={TranslateIcon}
          label={t('language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={chooseLanguage}
        />
        <ChoiceRow
          icon={RulerIcon}
          label={t('chartUnit')}
          options={CHART_UNIT_OPTIONS}
          value={chartUnit}
          onChange={(value) => setPreferences({ chartUnit: value })}
        />
        <ChoiceRow
          icon={MoonIcon}
          label={t('theme.title')}
          options={THEMES.map((value) => ({ value, label: t(`theme.${value}`) }))}
          value={theme}
          onChange={(value) => setPreferences({ theme: value })}
        />
      </ListCard>
    </>
  );
}

function ChoiceRow({ icon, ...controlProps }) {
  return (
    <ListRow
      icon={icon}
      title={controlProps.label}
      trailing={<SegmentedControl {...controlProps} style={styles.control} />}
    />
  );
}

const styles = StyleSheet.create({
  control: { flexGrow: 1, flexBasis: 176, maxWidth: 260 },
});
