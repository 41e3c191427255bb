import type { ColorName } from '@liasse/design-tokens';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { createThemedStyles, useIsLargeText, useTheme } from '../theme/theme';
import type { ButtonAction } from './action';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive' | 'destructiveText';

const variantColors: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'fill' },
  text: { foreground: 'primary' },
  destructive: { foreground: 'onError', background: 'error' },
  destructiveText: { foreground: 'error' },
};

export interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  compact?: boolean;
  /** Replaces `label` for screen readers where it is ambiguous, as with "Add" on each row. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  busy = false,
  disabled = false,
  variant = 'primary',
  compact = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = variantColors[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      hitSlop={compact ? 6 : 0}
      style={[
        styles.button,
        compact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      <View style={[styles.content, busy && styles.transparent]}>
        {icon && !isLargeText && <Icon name={icon} size={compact ? 16 : 20} color={foreground} />}
        <Text
          variant={compact ? 'control' : 'body'}
          weight="semibold"
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {busy && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.content]}>
          <ActivityIndicator color={colors[foreground]} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ heights, radius, spacing }) => ({
  button: {
    minHeight: heights.button,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  compact: { minHeight: heights.compact, paddingHorizontal: 14, borderRadius: radius.field },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  transparent: { opacity: 0 },
}));
