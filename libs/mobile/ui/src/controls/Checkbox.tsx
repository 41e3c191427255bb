import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { useHaptics } from '../theme/haptics';
import { createThemedStyles } from '../theme/theme';

/** The drawing of a checkbox, for a parent that carries the role and the press handler. */
export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, checked && styles.checked]}>
      {checked && <Icon name="check" size={15} strokeWidth={3} color="onPrimary" />}
    </View>
  );
}

export interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, checked, onChange, disabled }: CheckboxProps): ReactElement {
  const styles = useStyles();
  const playHaptic = useHaptics();
  function handlePress(): void {
    playHaptic?.(checked ? 'selection' : 'success');
    onChange(!checked);
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={handlePress}
      style={styles.target}
    >
      <CheckMark checked={checked} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, heights }) => ({
  target: {
    width: heights.touchTarget,
    height: heights.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 12,
    borderColor: colors.fieldBorder,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
