import { useTranslation } from 'react-i18next';

import { useFormat } from '../../shared/format';
import { useForm } from '../../shared/ui';
import { useApplianceEdits } from './hooks';
import { getErrorCodes, LIMITS, parseApplianceForm } from './validation';

const EMPTY_FIELDS = { name: '', powerW: '', cycleMin: '' };

export function toFormValues({ name, powerW, cycleMin }) {
  return { name, powerW: String(powerW), cycleMin: String(cycleMin) };
}

/** The form that edits `appliance`, or creates one when it is null. */
export function useApplianceForm(appliance, onSaved) {
  const { t } = useTranslation('appliances');
  const { formatNumber } = useFormat();
  const { createAppliance, updateAppliance } = useApplianceEdits();

  function getMessage(field, code) {
    const { min, max } = LIMITS[field];
    return t(`errors.${field}.${code}`, { min: formatNumber(min), max: formatNumber(max) });
  }

  function validate(values) {
    const codes = Object.entries(getErrorCodes(parseApplianceForm(values)));
    return Object.fromEntries(
      codes.map(([field, code]) => [field, code && getMessage(field, code)]),
    );
  }

  function saveAppliance(values) {
    const fields = parseApplianceForm(values);
    if (appliance) updateAppliance({ ...fields, id: appliance.id });
    else createAppliance(fields);
    onSaved();
  }

  return useForm({
    initialValues: toFormValues(appliance ?? EMPTY_FIELDS),
    validate,
    onSubmit: saveAppliance,
  });
}
