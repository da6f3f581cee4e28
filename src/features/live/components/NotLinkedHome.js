import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { useTranslation } from 'react-i18next';

import { Scene } from '../../../shared/scene';
import { useNow } from '../../../shared/time';
import { Button, Card, Stack, Text } from '../../../shared/ui';
import { useGetMeQuery } from '../../auth/sessionApi';
import { getSky } from '../sceneState';
import { LiveHeader } from './LiveHeader';
import { SkyLayout } from './SkyLayout';

export function NotLinkedHome({ onOpenSettings }) {
  const { t } = useTranslation('live');
  const { refetch, isFetching } = useGetMeQuery();
  const sky = getSky(null, useNow());

  return (
    <SkyLayout
      sky={sky}
      header={
        <LiveHeader title="Voisol" subtitle={t('auth:tagline')} onOpenSettings={onOpenSettings} />
      }
      scene={<Scene sky={sky} flows={[]} />}
      mainCard={
        <Card raised>
          <Stack>
            <Text role="heading" aria-level={2} variant="heading">
              {t('notLinked.title')}
            </Text>
            <Text color="textSecondary">{t('notLinked.message')}</Text>
            <Button
              label={t('notLinked.check')}
              icon={ArrowClockwiseIcon}
              variant="secondary"
              loading={isFetching}
              onPress={refetch}
            />
          </Stack>
        </Card>
      }
      onRefresh={refetch}
    />
  );
}
