import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, useIsWide } from '../../../shared/theme';
import { Row, SegmentedControl } from '../../../shared/ui';
import { DataStatus } from './DataStatus';

export const OVERVIEW_TABS = ['homes', 'groups'];

/** The Homes and Groups tabs: beside the data status and `wideAction`, or below the status. */
export function OverviewTabs({ tab, onChange, scheme, wideAction }) {
  const { t } = useTranslation('scheme');
  const isWide = useIsWide();
  const tabs = (
    <SegmentedControl
      label={t('tabs.label')}
      options={OVERVIEW_TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
      value={tab}
      onChange={onChange}
      style={isWide && styles.wideTabs}
    />
  );

  return isWide ? (
    <Row gap={spacing.md}>
      {tabs}
      <DataStatus scheme={scheme} style={styles.wideStatus} />
      {wideAction}
    </Row>
  ) : (
    <>
      <DataStatus scheme={scheme} />
      {tabs}
    </>
  );
}

const styles = StyleSheet.create({
  wideTabs: { width: 297 },
  wideStatus: { flexShrink: 1, minWidth: 260, marginLeft: 'auto' },
});
