import { useTranslation } from 'react-i18next';

import { spacing } from '../../../shared/theme';
import { Badge, Row } from '../../../shared/ui';
import { FLAG_TONES, FLAGS } from '../homeFilters';

export function HomeBadges({ home, style }) {
  const { t } = useTranslation('scheme');
  const isArchived = home.status === 'archived';
  const flags = FLAGS.filter((flag) => home.flags.includes(flag));

  if (!isArchived && flags.length === 0) {
    return null;
  }
  return (
    <Row wrap gap={spacing.xs} style={style}>
      {isArchived ? <Badge label={t('homes:archived')} /> : null}
      {flags.map((flag) => (
        <Badge key={flag} tone={FLAG_TONES[flag]} label={t(`badges.${flag}`)} />
      ))}
    </Row>
  );
}
