import { motion } from '@liasse/design-tokens';
import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

/** A shared value that eases to `target`. Reanimated skips the easing under Reduce Motion. */
export function useAnimatedNumber(target: number, initialValue = target): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(target, { duration: motion.transition }));
  }, [target, value]);
  return value;
}
