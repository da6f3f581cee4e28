import { usePreferences } from '../preferences/hooks';

/** The main indicator's appliance: the one picked on this device, else the first, else undefined. */
export function useSelectedAppliance(appliances) {
  const { applianceId, setPreferences } = usePreferences();

  return {
    selectedAppliance: appliances.find(({ id }) => id === applianceId) ?? appliances[0],
    selectAppliance: ({ id }) => setPreferences({ applianceId: id }),
  };
}
