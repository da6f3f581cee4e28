import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { useTranslation } from 'react-i18next';

import { Button, Card, Skeleton, SkeletonGroup, Stack, Text } from '../../../shared/ui';
import { TodayConsumptionCard } from './TodayConsumptionCard';

/** Today's consumption, or the reason why `read` has none. `onRetry` is optional. */
export function TodayCard({ read, hasStorage, onRetry, style }) {
  const { t } = useTranslation('live');
  const totals = read.data?.totals;

  if (totals?.energy) {
    return <TodayConsumptionCard totals={totals} hasStorage={hasStorage} style={style} />;
  }
  return (
    <Card style={style}>
      <Stack>
        <Text role="heading" aria-level={2} variant="heading">
          {t('today.title')}
        </Text>
        {read.status === 'loading' ? (
          <SkeletonGroup>
            <Skeleton height={12} />
            <Skeleton width="70%" height={18} />
            <Skeleton width="55%" height={18} />
            <Skeleton width="65%" height={18} />
          </SkeletonGroup>
        ) : (
          <Text color="textSecondary">{t(getMessageKey(read))}</Text>
        )}
        {read.status === 'error' && onRetry && (
          <Button
            variant="secondary"
            size="medium"
            icon={ArrowClockwiseIcon}
            label={t('ui:retry')}
            onPress={onRetry}
          />
        )}
      </Stack>
    </Card>
  );
}

function getMessageKey({ data, status }) {
  if (data) return 'today.empty';
  return status === 'notCached' ? 'today.notCached' : 'today.loadFailed';
}
