import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { createThemedStyles, useIsLargeText } from '../theme/theme';

export interface HeroCardProps {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  onPress: () => void;
}

export function HeroCard({ title, subtitle, leading, onPress }: HeroCardProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Touchable onPress={() => onPress()} style={styles.card}>
      {!isLargeText && leading}
      <View style={styles.text}>
        <Text weight="semibold" color="onBrand">
          {title}
        </Text>
        <Text variant="caption" color="onBrandMuted">
          {subtitle}
        </Text>
      </View>
      <Icon name="chevron-right" size={18} color="onBrand" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 76,
    padding: 14,
    borderRadius: radius.card,
    backgroundColor: colors.brand,
  },
  text: { flex: 1, gap: 1 },
}));
