import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, spacing, useTheme } from '../theme';
import { Row } from './layout';
import { Logo } from './Logo';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Each item is `{ key, label, icon }`. */
export function Sidebar({ items, footerItems, activeKey, onSelect }) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  const renderItem = ({ key, label, icon }) => (
    <SidebarItem
      key={key}
      label={label}
      icon={icon}
      isActive={key === activeKey}
      onPress={() => onSelect(key)}
    />
  );

  return (
    <View
      role="navigation"
      aria-label={t('sidebar.label')}
      style={[
        styles.sidebar,
        {
          paddingTop: insets.top + spacing.xl,
          paddingBottom: insets.bottom + spacing.xl,
        },
      ]}
    >
      <Row gap={10} style={styles.brand}>
        <Logo />
        <Text variant="title">Voisol</Text>
      </Row>
      {items.map(renderItem)}
      <View style={styles.spacer} />
      {footerItems.map(renderItem)}
    </View>
  );
}

function SidebarItem({ label, icon: Icon, isActive, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isActive ? colors.link : colors.textOnTrack;

  return (
    <Touchable
      role="link"
      aria-current={isActive ? 'page' : undefined}
      highlight={!isActive}
      onPress={onPress}
      style={[styles.item, isActive && styles.activeItem]}
    >
      <Icon aria-hidden size={20} weight="duotone" color={color} />
      <Text weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sidebar: {
    width: 220,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.card,
  },
  brand: { marginBottom: 20, paddingHorizontal: spacing.md },
  spacer: { flex: 1 },
  label: { flexShrink: 1 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
  },
  activeItem: { backgroundColor: colors.tint },
}));
