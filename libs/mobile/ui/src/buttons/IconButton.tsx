import { heights, type ColorName } from '@liasse/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../icons/Icon';
import type { IconAction } from './action';
import { Touchable } from './Touchable';

export interface IconButtonProps extends IconAction {
  color?: ColorName;
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  size = 22,
  disabled,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={size} color={color} strokeWidth={icon === 'ellipsis' ? 3 : 2} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: heights.touchTarget,
    height: heights.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
