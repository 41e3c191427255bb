import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Touchable } from '../buttons/Touchable';
import { useAnimatedNumber } from '../theme/useAnimatedNumber';
import { useHaptics } from '../theme/haptics';
import { createThemedStyles } from '../theme/theme';

const THUMB_TRAVEL = 20;

/** The drawing of a switch, for a parent that carries the role and the press handler. */
export function SwitchTrack({ value }: { value: boolean }): ReactElement {
  const styles = useStyles();
  const offset = useAnimatedNumber(value ? THUMB_TRAVEL : 0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbStyle]} />
    </View>
  );
}

export interface SwitchProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onValueChange, disabled }: SwitchProps): ReactElement {
  const styles = useStyles();
  const playHaptic = useHaptics();
  function handlePress(): void {
    playHaptic?.('selection');
    onValueChange(!value);
  }
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={handlePress}
      style={styles.target}
    >
      <SwitchTrack value={value} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, heights }) => ({
  target: { height: heights.touchTarget, justifyContent: 'center' },
  track: {
    width: 48,
    height: 28,
    padding: 3,
    borderRadius: 14,
    backgroundColor: colors.fieldBorder,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.paper },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
