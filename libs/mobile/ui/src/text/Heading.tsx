import type { ReactElement } from 'react';

import { Text, type TextProps } from './Text';

export interface HeadingProps extends TextProps {
  level?: 1 | 2;
}

export function Heading({
  level = 2,
  variant = 'title',
  ...textProps
}: HeadingProps): ReactElement {
  return <Text role="heading" aria-level={level} variant={variant} {...textProps} />;
}
