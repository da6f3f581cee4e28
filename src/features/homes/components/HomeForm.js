import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../shared/theme';
import {
  Banner,
  Button,
  Card,
  DiscardSheet,
  Screen,
  SwitchRow,
  TextField,
} from '../../../shared/ui';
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
  const { hasStorage, meterId } = form.values;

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
      <Card style={styles.card}>
        <TextField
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
          {...form.getFieldProps('meterId', 'peakKWp')}
        />
        {home && rejectedMeterId && rejectedMeterId !== meterId ? (
          <Banner
            tone="warning"
            message={t('form.rejectedMeterId', { meterId: rejectedMeterId })}
            actionLabel={t('form.useMeterId')}
            onAction={() => form.setValue('meterId', rejectedMeterId)}
          />
        ) : null}
        <GroupPicker form={form} groups={groups} />
      </Card>
      <Card style={styles.card}>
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
            unit="kWh"
            inputMode="decimal"
            {...form.getFieldProps('batteryCapacityKWh')}
          />
        ) : null}
      </Card>
      {home?.status === 'active' ? (
        <ArchiveButton home={home} onArchived={discardGuard.leaveScreen} />
      ) : null}
      {home?.status === 'archived' ? <RestoreButton home={home} size="large" /> : null}
      <DiscardSheet {...discardGuard.sheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
