import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../../shared/format';
import { spacing } from '../../../shared/theme';
import { Card, IconTile, Row, Stack, Text } from '../../../shared/ui';

export function SchemeSurplusCard({ schemeSurplusW }) {
  const { t } = useTranslation('live');
  const { formatNumber } = useFormat();

  return (
    <Card>
      <Row gap={spacing.md}>
        <IconTile icon={UsersThreeIcon} />
        <Stack gap={2} style={styles.text}>
          <Text weight="semibold">
            {t('schemeSurplus.title', { kilowatts: formatNumber(schemeSurplusW / 1000, 0) })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('schemeSurplus.message')}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
