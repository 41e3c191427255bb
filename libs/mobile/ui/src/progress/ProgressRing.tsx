import { mixColors } from '@liasse/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { useTheme } from '../theme/theme';
import { toneColors, type Tone } from '../theme/tones';
import { useAnimatedNumber } from '../theme/useAnimatedNumber';
import { clampProgress, getProgressAccessibility, type ProgressProps } from './progress';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export interface ProgressRingProps extends ProgressProps {
  /** Short centre text, such as "1/2". Without it, a complete ring shows a check. */
  label?: string;
  size?: number;
  /** Defaults to `success` when complete and to `primary` before. */
  tone?: Tone;
  /** For the brand-coloured `HeroCard`. */
  onBrand?: boolean;
}

export function ProgressRing({
  label,
  size = 44,
  tone,
  onBrand = false,
  ...progressProps
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const progress = clampProgress(progressProps.progress);
  const isComplete = progress === 1;
  const color = onBrand
    ? 'accent'
    : toneColors[tone ?? (isComplete ? 'success' : 'primary')].foreground;
  const trackColor = onBrand ? mixColors(colors.brand, colors.onBrand, 0.22) : colors.fill;
  const strokeWidth = Math.min(8, size / 10);
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  const dashOffset = useAnimatedNumber(circumference * (1 - progress));
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));
  const fontSize = Math.round(size * ((label?.length ?? 0) > 3 ? 0.24 : 0.28));

  return (
    <View
      {...getProgressAccessibility(progressProps)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={trackColor} />
          {progress > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {label ? (
        <Text
          weight="semibold"
          color={onBrand ? 'onBrand' : 'text'}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        >
          {label}
        </Text>
      ) : (
        isComplete && <Icon name="check" size={size * 0.42} strokeWidth={2.8} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
