import { fontFamilies, typography, type ColorName, type TypeVariant } from '@liasse/design-tokens';
import { createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../theme/theme';

export interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  color?: ColorName;
  weight?: 'regular' | 'medium' | 'semibold';
  align?: 'left' | 'center' | 'right';
}

const IsNestedContext = createContext(false);

/** Defaults to `body` in the text colour. A nested `Text` inherits what it does not set. */
export function Text({
  variant,
  color,
  weight,
  align,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const isNested = useContext(IsNestedContext);
  const isLargeVariant = variant === 'display' || variant === 'headline';
  return (
    <NativeText
      maxFontSizeMultiplier={isLargeVariant ? 1.4 : 2}
      {...textProps}
      style={[
        !isNested && { color: colors.text },
        !isNested && !variant && typography.body,
        variant && typography[variant],
        color && { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        align && { textAlign: align },
        style,
      ]}
    >
      <IsNestedContext value>{children}</IsNestedContext>
    </NativeText>
  );
}
