import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { PlugIcon } from 'phosphor-react-native/src/icons/Plug';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DEFAULT_APPLIANCE } from '../../../entities/appliance';
import { useFormat } from '../../../shared/format';
import { Button, Chip, RadioGroup, RadioRow, Sheet, Text } from '../../../shared/ui';
import { getApplianceIcon } from '../../appliances/presets';

export function AppliancePicker({ appliances, selectedAppliance, onSelect, onOpenAppliances }) {
  const { t } = useTranslation('live');
  const { formatNumber } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const formatPower = ({ powerW }) => `${formatNumber(powerW)}\u00a0W`;
  const defaultPower = formatPower(DEFAULT_APPLIANCE);

  function selectAppliance(appliance) {
    setIsOpen(false);
    onSelect(appliance.id);
  }

  function openAppliances() {
    setIsOpen(false);
    onOpenAppliances();
  }

  return (
    <>
      <Chip
        label={selectedAppliance?.name ?? t('picker.default', { power: defaultPower })}
        icon={selectedAppliance ? getApplianceIcon(selectedAppliance.name) : PlugIcon}
        trailingIcon={CaretDownIcon}
        onPress={() => setIsOpen(true)}
        style={styles.chip}
      />
      <Sheet visible={isOpen} title={t('picker.title')} onClose={() => setIsOpen(false)}>
        {selectedAppliance ? (
          <RadioGroup label={t('picker.label')}>
            {appliances.map((appliance) => (
              <RadioRow
                key={appliance.id}
                label={appliance.name}
                description={formatPower(appliance)}
                icon={getApplianceIcon(appliance.name)}
                checked={appliance.id === selectedAppliance.id}
                onPress={() => selectAppliance(appliance)}
              />
            ))}
          </RadioGroup>
        ) : (
          <Text color="textSecondary">{t('picker.empty', { power: defaultPower })}</Text>
        )}
        <Button
          label={t(selectedAppliance ? 'picker.manage' : 'picker.add')}
          icon={selectedAppliance ? undefined : PlusIcon}
          variant={selectedAppliance ? 'secondary' : 'primary'}
          onPress={openAppliances}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
