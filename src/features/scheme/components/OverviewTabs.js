import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsWide } from '../../../shared/theme';
import { SegmentedControl } from '../../../shared/ui';
import { OVERVIEW_TABS } from '../useOverview';

/** In the wide layout the sidebar leads to the groups, so the tabs appear only to leave them. */
export const OverviewTabs = memo(function OverviewTabs({ tab, onChange }) {
  const { t } = useTranslation('scheme');
  const isWide = useIsWide();

  if (isWide && tab === 'homes') {
    return null;
  }
  return (
    <SegmentedControl
      label={t('tabs.label')}
      options={OVERVIEW_TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
      value={tab}
      onChange={onChange}
      style={isWide && styles.wideTabs}
    />
  );
});

const styles = StyleSheet.create({
  wideTabs: { width: 296 },
});
