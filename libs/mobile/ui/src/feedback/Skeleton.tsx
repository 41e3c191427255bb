import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card, Divider } from '../layout/Card';
import { createThemedStyles, useTheme } from '../theme/theme';

export interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One placeholder block. Place blocks in a `SkeletonGroup`, which labels and animates them. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = 6,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.divider }, style]}
    />
  );
}

export interface SkeletonGroupProps {
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const PULSE_DURATION_MS = 800;

export function SkeletonGroup({ label, style, children }: SkeletonGroupProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
    }
    return () => cancelAnimation(opacity);
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      aria-busy
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export interface SkeletonRowsProps {
  rowCount?: number;
  leading?: 'tile' | 'thumbnail' | 'circle' | 'none';
}

const leadingShapes = {
  tile: { width: 38, height: 38, radius: 10 },
  thumbnail: { width: 36, height: 48, radius: 4 },
  circle: { width: 24, height: 24, radius: 12 },
};

export function SkeletonRows({ rowCount = 5, leading = 'tile' }: SkeletonRowsProps): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index}>
          <Divider />
          <View style={styles.row}>
            {leading !== 'none' && <Skeleton {...leadingShapes[leading]} />}
            <View style={styles.lines}>
              <Skeleton width={index % 2 === 0 ? '64%' : '48%'} />
              <Skeleton width={index % 2 === 0 ? '40%' : '58%'} height={10} />
            </View>
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ heights, spacing }) => ({
  group: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: heights.row,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
