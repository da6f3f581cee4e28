import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, useIsCompact, useIsWide } from '../../../shared/theme';
import { Button, Chip, ChipRow, ConfirmSheet, Row, Sheet, TextField } from '../../../shared/ui';
import { useApplianceEdits } from '../hooks';
import { PRESETS } from '../presets';
import { toFormValues, useApplianceForm } from '../useApplianceForm';

const MIN_WIDTH_FOR_FIELD_PAIR = 320;

/** Edits `appliance`, or creates one when it is null. */
export function ApplianceSheet({ appliance, onClose }) {
  const { t } = useTranslation('appliances');
  const form = useApplianceForm(appliance, onClose);
  const isWide = useIsWide();
  const areFieldsStacked = useIsCompact(MIN_WIDTH_FOR_FIELD_PAIR);

  return (
    <Sheet
      visible
      title={t(appliance ? 'form.editTitle' : 'form.createTitle')}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={
        <>
          <Button label={t('form.save')} onPress={form.submit} />
          {appliance && <DeleteButton appliance={appliance} onDeleted={onClose} />}
        </>
      }
    >
      {!appliance && <PresetChips selectedName={form.values.name} onSelect={form.setValues} />}
      <TextField
        label={t('form.name')}
        autoComplete="off"
        // On a phone, the keyboard would open before the tenant can see the presets.
        autoFocus={isWide}
        {...form.getFieldProps('name', 'powerW')}
      />
      <Row align="flex-start" gap={spacing.md} wrap>
        <TextField
          label={t('form.power')}
          unit="W"
          inputMode="numeric"
          style={areFieldsStacked ? styles.fullWidth : styles.power}
          {...form.getFieldProps('powerW', 'cycleMin')}
        />
        <TextField
          label={t('form.cycle')}
          unit="min"
          inputMode="numeric"
          style={styles.cycle}
          {...form.getFieldProps('cycleMin')}
        />
      </Row>
    </Sheet>
  );
}

function PresetChips({ selectedName, onSelect }) {
  const { t } = useTranslation('appliances');

  return (
    <ChipRow>
      {PRESETS.map(({ key, icon, powerW, cycleMin }) => {
        const name = t(`presets.${key}`);
        return (
          <Chip
            key={key}
            label={name}
            icon={icon}
            selected={name === selectedName}
            onPress={() => onSelect(toFormValues({ name, powerW, cycleMin }))}
          />
        );
      })}
    </ChipRow>
  );
}

function DeleteButton({ appliance, onDeleted }) {
  const { t } = useTranslation('appliances');
  const { deleteAppliance } = useApplianceEdits();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    deleteAppliance(appliance);
    onDeleted();
  }

  return (
    <>
      <Button
        variant="danger"
        icon={TrashIcon}
        label={t('delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('delete.title', { name: appliance.name })}
        message={t('delete.message')}
        confirmLabel={t('delete.confirm')}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  power: { flexGrow: 1, flexBasis: 150 },
  cycle: { flexGrow: 2, flexBasis: 110 },
});
