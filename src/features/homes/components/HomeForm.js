import { useTranslation } from 'react-i18next';

import { spacing, useIsWide } from '../../../shared/theme';
import {
  Banner,
  Button,
  Card,
  DiscardSheet,
  Screen,
  Stack,
  SwitchRow,
  Text,
  TextField,
} from '../../../shared/ui';
import { NEW_GROUP_ID } from '../homeForm';
import { useHomeForm } from '../useHomeForm';
import { ArchiveButton } from './ArchiveButton';
import { GroupPicker } from './GroupPicker';
import { RestoreButton } from './RestoreButton';

/**
 * The page that edits `home`, or creates a home when it is undefined. `rejectedMeterId` is an
 * unknown meter id from the data status, which the form offers as this home's.
 */
export function HomeForm({ home, rejectedMeterId, banner, onBack }) {
  const { t } = useTranslation('homes');
  const { form, groups, discardGuard } = useHomeForm(home, rejectedMeterId);

  const footer = (
    <>
      {form.formError ? <Banner tone="danger" message={form.formError} /> : null}
      <Button
        label={t(home ? 'form.save' : 'form.create')}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen
      title={t(home ? 'form.editTitle' : 'form.newTitle')}
      subtitle={home?.label}
      width="narrow"
      onBack={onBack}
      footer={footer}
    >
      {banner}
      {home?.status === 'archived' ? <Banner tone="warning" message={t('form.archived')} /> : null}
      <FormSection title={t('form.homeSection')}>
        <IdentityFields form={form} isNewHome={!home} />
        {home && rejectedMeterId ? (
          <MeterIdSuggestion form={form} meterId={rejectedMeterId} />
        ) : null}
        <GroupPicker form={form} groups={groups} />
      </FormSection>
      <FormSection title={t('form.installationSection')}>
        <InstallationFields form={form} />
      </FormSection>
      {home?.status === 'active' ? (
        <ArchiveButton home={home} onArchived={discardGuard.leaveScreen} />
      ) : null}
      {home?.status === 'archived' ? <RestoreButton home={home} size="large" /> : null}
      <DiscardSheet {...discardGuard.sheetProps} />
    </Screen>
  );
}

function FormSection({ title, children }) {
  return (
    <Card>
      <Stack>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {children}
      </Stack>
    </Card>
  );
}

function IdentityFields({ form, isNewHome }) {
  const { t } = useTranslation('homes');
  const isWide = useIsWide();
  const nextName = form.values.groupId === NEW_GROUP_ID ? 'newGroupName' : 'peakKWp';

  return (
    <>
      <TextField
        autoFocus={isNewHome && isWide}
        label={t('fields.label')}
        hint={t('form.labelHint')}
        autoComplete="off"
        {...form.getFieldProps('label', 'meterId')}
      />
      <TextField
        label={t('fields.meterId')}
        hint={t('form.meterIdHint')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        {...form.getFieldProps('meterId', nextName)}
      />
    </>
  );
}

function MeterIdSuggestion({ form, meterId }) {
  const { t } = useTranslation('homes');

  if (form.values.meterId === meterId) {
    return null;
  }
  return (
    <Stack gap={spacing.sm}>
      <Banner tone="warning" message={t('form.rejectedMeterId', { meterId })} />
      <Button
        variant="secondary"
        size="medium"
        label={t('form.useMeterId', { meterId })}
        onPress={() => form.setValue('meterId', meterId)}
      />
    </Stack>
  );
}

function InstallationFields({ form }) {
  const { t } = useTranslation('homes');
  const { hasStorage } = form.values;

  return (
    <>
      <TextField
        label={t('fields.peakKWp')}
        unit={t('units.kWp')}
        inputMode="decimal"
        {...form.getFieldProps('peakKWp', hasStorage ? 'batteryCapacityKWh' : undefined)}
      />
      <SwitchRow
        label={t('form.hasStorage')}
        value={hasStorage}
        onChange={(value) => form.setValue('hasStorage', value)}
      />
      {hasStorage ? (
        <TextField
          label={t('fields.batteryCapacityKWh')}
          hint={t('form.batteryCapacityHint')}
          unit="kWh"
          inputMode="decimal"
          {...form.getFieldProps('batteryCapacityKWh')}
        />
      ) : null}
    </>
  );
}
