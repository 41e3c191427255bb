import { spacing } from '@liasse/design-tokens';
import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

export interface StackProps extends ViewProps {
  direction?: 'column' | 'row';
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Stack({
  direction = 'column',
  gap = 'md',
  align,
  justify,
  wrap,
  fill,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layout: ViewStyle = {
    flexDirection: direction,
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align ?? (direction === 'row' ? 'center' : 'stretch'),
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <View {...viewProps} style={[layout, fill && { flexGrow: 1, flexShrink: 1 }, style]} />;
}
