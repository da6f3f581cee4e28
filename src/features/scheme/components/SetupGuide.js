import { useNavigation } from '@react-navigation/native';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { SolarRoofIcon } from 'phosphor-react-native/src/icons/SolarRoof';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, spacing, useIsWide, useTheme } from '../../../shared/theme';
import { Button, GradientCard, ListCard, Row, Stack, Text } from '../../../shared/ui';
import { CreateGroupButton } from '../../groups/components/CreateGroupButton';
import { useGroups } from '../../groups/hooks';

/** The first steps of a scheme without homes. */
export function SetupGuide() {
  const { t } = useTranslation('scheme');
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const groups = useGroups().data ?? [];
  const hasGroup = groups.length > 0;
  const groupNames = groups.map((group) => group.name).join(', ');

  return (
    <Stack>
      <GradientCard style={styles.welcome}>
        <Stack gap={spacing.xs} style={styles.text}>
          <Text role="heading" aria-level={2} variant="title" color="onSky">
            {t('setup.title')}
          </Text>
          <Text color="onSky">{t('setup.message')}</Text>
        </Stack>
        <SolarRoofIcon aria-hidden size={48} weight="duotone" color={colors.onSky} />
      </GradientCard>
      <ListCard>
        <Step
          number={1}
          isDone={hasGroup}
          title={t('setup.group.title')}
          message={hasGroup ? t('setup.group.done', { groupNames }) : t('setup.group.message')}
        >
          <CreateGroupButton variant={hasGroup ? 'secondary' : 'primary'} />
        </Step>
        <Step number={2} title={t('setup.homes.title')} message={t('setup.homes.message')}>
          <Button
            size="medium"
            variant={hasGroup ? 'primary' : 'secondary'}
            icon={PlusIcon}
            label={t('setup.homes.add')}
            onPress={() => navigation.navigate('HomeForm')}
          />
          <Button
            size="medium"
            variant="secondary"
            icon={ClipboardTextIcon}
            label={t('setup.homes.paste')}
            onPress={() => navigation.navigate('PasteHomes')}
          />
        </Step>
        <Step number={3} title={t('setup.readings.title')} message={t('setup.readings.message')} />
      </ListCard>
    </Stack>
  );
}

function Step({ number, isDone = false, title, message, children }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const { success } = useTheme().colors.tones;

  return (
    <Row gap={spacing.md} align="flex-start" style={styles.step}>
      <View style={[styles.marker, isDone && { backgroundColor: success.background }]}>
        {isDone ? (
          <CheckIcon aria-hidden size={16} weight="bold" color={success.text} />
        ) : (
          <Text weight="bold" color="link">
            {number}
          </Text>
        )}
      </View>
      <Stack gap={spacing.sm} style={styles.text}>
        <View>
          <Text role="heading" aria-level={3} variant="subheading">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </View>
        {children ? (
          <View style={isWide ? styles.wideActions : styles.actions}>{children}</View>
        ) : null}
      </Stack>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  welcome: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
  step: { paddingVertical: spacing.lg },
  actions: { gap: spacing.sm },
  wideActions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  marker: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
}));
