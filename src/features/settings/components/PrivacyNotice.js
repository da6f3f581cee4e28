import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { DatabaseIcon } from 'phosphor-react-native/src/icons/Database';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../shared/theme';
import { Card, IconTile, Row, Stack, Text } from '../../../shared/ui';

const ICON_BY_TOPIC = {
  stored: DatabaseIcon,
  operator: BuildingsIcon,
  tenants: UsersThreeIcon,
  device: DeviceMobileIcon,
  deletion: TrashIcon,
};

export function PrivacyNotice({ title }) {
  const { t } = useTranslation('settings', { keyPrefix: 'privacy' });

  // The page has no control, so keyboard users need a focus target to scroll it.
  return (
    <Stack role="region" aria-label={title} tabIndex={0}>
      {Object.entries(ICON_BY_TOPIC).map(([topic, icon]) => (
        <Card key={topic}>
          <Stack gap={spacing.sm}>
            <Row gap={spacing.md}>
              <IconTile icon={icon} size={36} />
              <Text role="heading" aria-level={2} variant="subheading" style={styles.title}>
                {t(`${topic}.title`)}
              </Text>
            </Row>
            <Text color="textOnTrack">{t(`${topic}.text`)}</Text>
          </Stack>
        </Card>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
