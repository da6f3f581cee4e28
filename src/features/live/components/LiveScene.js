import { useTranslation } from 'react-i18next';

import { useIsScreenVisible } from '../../../shared/hooks/useIsScreenVisible';
import { Scene } from '../../../shared/scene';
import { getFlows } from '../sceneState';

export function LiveScene({ live, hasBattery }) {
  const { t } = useTranslation('live');
  const isVisible = useIsScreenVisible();
  const flows = getFlows(live.snapshot, live.sky);
  const description = flows.map((flow) => t(`scene.${flow}`)).join(' ');

  return (
    <Scene
      sky={live.sky}
      flows={flows}
      hasBattery={hasBattery}
      socPct={live.snapshot?.socPct}
      isAnimated={live.isCurrent && isVisible}
      label={live.isCurrent ? description : undefined}
    />
  );
}
