import { fontFamilies, typography, type ColorName, type TypeVariant } from '@liasse/design-tokens';
import { createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../theme/theme';
import { WrappableEmail } from './WrappableEmail';

export interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  color?: ColorName;
  weight?: 'regular' | 'medium' | 'semibold';
  align?: 'left' | 'center' | 'right';
}

// Headings grow less than body text, as on both platforms, so that long words still fit a line.
const MAX_FONT_SCALES: Partial<Record<TypeVariant, number>> = {
  display: 1.4,
  headline: 1.4,
  title: 1.6,
};

/** The limit for text that shares a fixed area with the content: bars, strips and footers. */
export const MAX_PINNED_FONT_SCALE = 1.4;

const IsNestedContext = createContext(false);

/** Defaults to `body` in the text colour. A nested `Text` inherits what it does not set. */
export function Text({
  variant,
  color,
  weight,
  align,
  style,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant ?? 'body'] ?? 2,
  children,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const isNested = useContext(IsNestedContext);
  const hasEmail = typeof children === 'string' && children.includes('@');
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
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
      <IsNestedContext value>
        {hasEmail ? <WrappableEmail text={children} /> : children}
      </IsNestedContext>
    </NativeText>
  );
}
