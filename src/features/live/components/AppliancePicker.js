import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';

import { DEFAULT_APPLIANCE } from '../../../entities/appliance';
import { Button, RadioGroup, RadioRow, Sheet, Text } from '../../../shared/ui';
import { getApplianceIcon } from '../../appliances/presets';
import { useApplianceFormat } from '../../appliances/useApplianceFormat';

/** The sheet that selects the main indicator's appliance. */
export function AppliancePicker({
  appliances,
  selectedAppliance,
  onSelect,
  onOpenAppliances,
  onClose,
}) {
  const { t } = useTranslation('live');
  const { formatWatts, formatSummary } = useApplianceFormat();
  const isEmpty = appliances.length === 0;

  function selectAppliance(appliance) {
    onClose();
    onSelect(appliance);
  }

  function openAppliances() {
    onClose();
    onOpenAppliances();
  }

  const footer = isEmpty ? (
    <Button icon={PlusIcon} label={t('appliances:add')} onPress={openAppliances} />
  ) : (
    <Button variant="secondary" label={t('picker.manage')} onPress={openAppliances} />
  );

  return (
    <Sheet visible title={t('picker.title')} footer={footer} onClose={onClose}>
      {isEmpty ? (
        <Text color="textSecondary">
          {t('picker.empty', { power: formatWatts(DEFAULT_APPLIANCE.powerW) })}
        </Text>
      ) : (
        <RadioGroup label={t('picker.label')}>
          {appliances.map((appliance) => (
            <RadioRow
              key={appliance.id}
              label={appliance.name}
              description={formatSummary(appliance)}
              icon={getApplianceIcon(appliance.name)}
              checked={appliance.id === selectedAppliance.id}
              onPress={() => selectAppliance(appliance)}
            />
          ))}
        </RadioGroup>
      )}
    </Sheet>
  );
}
