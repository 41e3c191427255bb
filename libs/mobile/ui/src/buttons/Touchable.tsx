import { motion } from '@liasse/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

export const DISABLED_OPACITY = 0.4;
const PRESSED_OPACITY = 0.65;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button-role pressable that fades while pressed and is dimmed while disabled but not busy. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  const pressOpacity = useSharedValue(1);
  const isDimmed = Boolean(pressableProps.disabled) && !pressableProps['aria-busy'];
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: isDimmed ? DISABLED_OPACITY : pressOpacity.get(),
  }));
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => pressOpacity.set(withTiming(PRESSED_OPACITY, { duration: motion.press }))}
      onPressOut={() => pressOpacity.set(withTiming(1, { duration: motion.press }))}
      style={[style, opacityStyle]}
    />
  );
}
