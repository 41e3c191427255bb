import { radius, spacing } from '@liasse/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { useTheme } from '../theme/theme';
import { toneColors, type Tone } from '../theme/tones';

export interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusPill({ label, tone = 'neutral', icon }: StatusPillProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="badge" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
});
