import type { ColorName } from '@liasse/design-tokens';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../theme/theme';

export interface SpinnerProps {
  label: string;
  size?: 'small' | 'large';
  color?: ColorName;
}

export function Spinner({ label, size = 'small', color = 'primary' }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      size={size}
      color={colors[color]}
    />
  );
}
