import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../shared/format';
import { ListRow, Text } from '../../../shared/ui';
import { findHomeWithSimilarMeter } from '../meterMatch';

/** Returns the screen on which staff correct the rejection, and a `label` when it needs one. */
function getDestination({ homeId, meterId }, homes, t) {
  if (homeId) {
    return { screen: 'HomeDetail', params: { homeId } };
  }
  if (!meterId) {
    return null;
  }
  const home = findHomeWithSimilarMeter(homes, meterId);
  return {
    screen: 'HomeForm',
    params: { homeId: home?.id, rejectedMeterId: meterId },
    label: home
      ? t('status.rejections.similarHome', { label: home.label, meterId: home.meterId })
      : t('status.rejections.addHome'),
  };
}

/** `homes` are the rows of GET /scheme/homes. `onNavigate` is called before a screen opens. */
export function RejectionRow({ rejection, homes, now, onNavigate }) {
  const { t } = useTranslation('scheme');
  const { formatAge } = useFormat();
  const navigation = useNavigation();
  const { meterId, homeId, homeLabel, code, count, lastAt } = rejection;
  const destination = getDestination(rejection, homes, t);
  const isCorrected = code === 'unknown_meter' && homeId !== null;
  const ageAndCount = `${formatAge(lastAt, now)} · ${t('status.rejections.count', { count })}`;

  function openDestination() {
    onNavigate();
    navigation.navigate(destination.screen, destination.params);
  }

  return (
    <ListRow
      showChevron={destination !== null}
      title={meterId || t('status.rejections.noMeterId')}
      subtitle={homeLabel ? `${homeLabel}\n${ageAndCount}` : ageAndCount}
      onPress={destination ? openDestination : undefined}
    >
      <Text variant="caption">
        {t(isCorrected ? 'status.rejections.corrected' : `status.rejections.codes.${code}`)}
      </Text>
      {destination?.label ? (
        <Text variant="label" color="link">
          {destination.label}
        </Text>
      ) : null}
    </ListRow>
  );
}
