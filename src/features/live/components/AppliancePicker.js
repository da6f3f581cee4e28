import { useTranslation } from 'react-i18next';

import { Button, RadioGroup, RadioRow, Sheet } from '../../../shared/ui';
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
  const { formatSummary } = useApplianceFormat();

  function selectAppliance(appliance) {
    onClose();
    onSelect(appliance);
  }

  function openAppliances() {
    onClose();
    onOpenAppliances();
  }

  const footer = <Button variant="secondary" label={t('picker.manage')} onPress={openAppliances} />;

  return (
    <Sheet visible title={t('picker.title')} footer={footer} onClose={onClose}>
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
    </Sheet>
  );
}
