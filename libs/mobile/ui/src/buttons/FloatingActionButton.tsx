import type { ReactElement } from 'react';

import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { createThemedStyles } from '../theme/theme';
import type { Action } from './action';
import { Touchable } from './Touchable';

export const FLOATING_ACTION_SIZE = 56;

export interface FloatingActionButtonProps extends Action {
  icon?: IconName;
}

/** Positioned by `Screen` through its `floatingAction` prop. */
export function FloatingActionButton({
  label,
  onPress,
  icon = 'plus',
}: FloatingActionButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={26} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: FLOATING_ACTION_SIZE,
    height: FLOATING_ACTION_SIZE,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    boxShadow: `0 6px 16px ${colors.brand}59`,
  },
}));
