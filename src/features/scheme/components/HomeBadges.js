import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../shared/theme';
import { Badge } from '../../../shared/ui';
import { FLAG_TONES, FLAGS } from '../flags';

/** Returns `home`'s flags, most severe first, or ['archived']. An archived home has no flag. */
function getBadgeNames(home) {
  return home.status === 'archived'
    ? ['archived']
    : FLAGS.filter((flag) => home.flags.includes(flag));
}

/** Every badge of `home`, in full words. */
export function HomeBadges({ home }) {
  const names = getBadgeNames(home);

  return names.length > 0 ? (
    <View style={styles.badges}>
      {names.map((name) => (
        <FullBadge key={name} name={name} />
      ))}
    </View>
  ) : null;
}

/** One short badge for `home`, which counts several flags. Its spoken label has the full words. */
export function CompactHomeBadge({ home }) {
  const { t } = useTranslation('scheme');
  const names = getBadgeNames(home);

  if (names.length === 0) {
    return null;
  }
  const [firstName] = names;
  const labelKey = names.length > 1 ? 'several' : firstName;

  return (
    <View role="img" aria-label={names.map((name) => t(`badges.${name}`)).join(', ')}>
      <Badge
        tone={FLAG_TONES[firstName]}
        label={t(`compactBadges.${labelKey}`, { flagCount: names.length })}
        style={styles.compactBadge}
      />
    </View>
  );
}

const FullBadge = memo(function FullBadge({ name }) {
  const { t } = useTranslation('scheme');

  return <Badge tone={FLAG_TONES[name]} label={t(`badges.${name}`)} style={styles.fullBadge} />;
});

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  fullBadge: { maxWidth: '100%' },
  compactBadge: { paddingHorizontal: spacing.sm, paddingVertical: 3 },
});
