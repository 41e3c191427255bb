import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '../buttons/Touchable';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { createThemedStyles, useIsNarrowWindow, useTheme } from '../theme/theme';

export interface TabBarProps<Key extends string> {
  tabs: readonly { key: Key; label: string; icon: IconName }[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
}

export function TabBar<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: TabBarProps<Key>): ReactElement {
  const styles = useStyles();
  const { spacing } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isNarrow = useIsNarrowWindow();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(bottom - spacing.sm, spacing.xs) }]}
    >
      {tabs.map(({ key, label, icon }) => {
        const isSelected = key === selectedKey;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => onSelect(key)}
            style={styles.tab}
          >
            <View collapsable={false} style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon name={icon} size={22} color={color} />
            </View>
            <Text
              variant="tab"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={isNarrow && styles.narrowLabel}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Wraps a screen shown above the `TabBar`, which already clears the home bar. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>{children}</SafeAreaInsetsContext>;
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: spacing.sm, paddingBottom: 2 },
  pill: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15 },
  selectedPill: { backgroundColor: colors.primaryContainer },
  narrowLabel: { fontSize: 10, letterSpacing: -0.1 },
}));
