import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../text/Text';
import { useTheme } from '../theme/theme';
import { toneColors, type Tone } from '../theme/tones';

export interface DateBadgeProps {
  day: string;
  /** An abbreviated month, such as "Jan". */
  month: string;
  tone?: Tone;
}

export function DateBadge({ day, month, tone = 'neutral' }: DateBadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text weight="semibold" color={foreground} maxFontSizeMultiplier={1.4} style={styles.day}>
        {day}
      </Text>
      <Text variant="label" color={foreground} maxFontSizeMultiplier={1.4} style={styles.month}>
        {month.replace(/\.$/, '')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 38,
    minHeight: 40,
    padding: 3,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: { lineHeight: 19 },
  month: { fontSize: 10, lineHeight: 13, letterSpacing: 0 },
});
