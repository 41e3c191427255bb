import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '../text/Text';
import { createThemedStyles, useTheme } from '../theme/theme';
import { toneColors, type Tone } from '../theme/tones';
import { useAnimatedNumber } from '../theme/useAnimatedNumber';
import { clampProgress, getProgressAccessibility, type ProgressProps } from './progress';

export interface ProgressBarProps extends ProgressProps {
  tone?: Tone;
}

export function ProgressBar({
  tone = 'primary',
  ...progressProps
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percentage = useAnimatedNumber(clampProgress(progressProps.progress) * 100);
  const widthStyle = useAnimatedStyle(() => ({ width: `${percentage.get()}%` }));
  return (
    <View {...getProgressAccessibility(progressProps)} style={styles.track}>
      <Animated.View
        style={[styles.bar, { backgroundColor: colors[toneColors[tone].foreground] }, widthStyle]}
      />
    </View>
  );
}

export interface MeterProps {
  label: string;
  /** For example "1.2 of 5 GB". */
  valueLabel: string;
  /** Omit for an unlimited resource, which has no bar. */
  progress?: number;
  /** Defaults to `warning` once the limit is reached. */
  tone?: Tone;
}

export function Meter({ label, valueLabel, progress, tone }: MeterProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.meter}>
      <View accessible style={styles.labels}>
        <Text variant="small">{label}</Text>
        <Text variant="caption" color="textMuted">
          {valueLabel}
        </Text>
      </View>
      {progress !== undefined && (
        <ProgressBar
          progress={progress}
          accessibilityLabel={label}
          tone={tone ?? (progress >= 1 ? 'warning' : 'primary')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: 3, backgroundColor: colors.fill },
  bar: { height: 6, borderRadius: 3 },
  meter: { gap: 5 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
