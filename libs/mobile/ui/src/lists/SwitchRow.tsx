import type { ReactElement } from 'react';

import { useHaptics } from '../theme/haptics';
import { ListRow, type ListRowProps } from './ListRow';

export interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'subtitleTone' | 'icon' | 'leading' | 'footer' | 'disabled'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const playHaptic = useHaptics();
  function handlePress(): void {
    playHaptic?.('selection');
    onValueChange(!value);
  }
  return <ListRow {...rowProps} selectionRole="switch" selected={value} onPress={handlePress} />;
}
