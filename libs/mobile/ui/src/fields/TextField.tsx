import { fontFamilies } from '@liasse/design-tokens';
import { startTransition, useState, type ComponentRef, type ReactElement, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import type { IconAction } from '../buttons/action';
import { IconButton } from '../buttons/IconButton';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { useTheme } from '../theme/theme';
import { Field, useFieldStyles, type FieldProps } from './Field';

export type TextFieldRef = ComponentRef<typeof TextInput>;

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'secureTextEntry' | 'ref'> {
  ref?: Ref<TextFieldRef>;
  /** Masks the text and adds a reveal button with these labels. */
  secure?: { showLabel: string; hideLabel: string };
  icon?: IconName;
  trailingAction?: IconAction;
  /** Bold, spaced digits, as for a security code. */
  code?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  secure,
  icon,
  trailingAction,
  code,
  boxStyle,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const [pendingText, setPendingText] = useState<string>();

  // Inside a sheet's portal `value` arrives one commit late, which would reset the native caret.
  // `pendingText` covers that commit.
  function handleChangeText(text: string): void {
    if (value !== undefined) {
      setPendingText(text);
      startTransition(() => setPendingText(undefined));
    }
    onChangeText?.(text);
  }

  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          boxStyle,
          inputProps.editable === false && fieldStyles.readOnly,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        {icon && (
          <View style={fieldStyles.leadingIcon}>
            <Icon name={icon} size={18} color="textMuted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          autoCapitalize={secure ? 'none' : undefined}
          autoCorrect={secure ? false : undefined}
          secureTextEntry={Boolean(secure) && !isRevealed}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={2}
          {...inputProps}
          value={pendingText ?? value}
          onChangeText={handleChangeText}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[fieldStyles.input, inputProps.multiline && styles.multiline, code && styles.code]}
        />
        {secure && (
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={isRevealed ? secure.hideLabel : secure.showLabel}
            onPress={() => setIsRevealed(!isRevealed)}
            color="textMuted"
            size={20}
            style={fieldStyles.button}
          />
        )}
        {trailingAction && (
          <IconButton {...trailingAction} color="primary" size={20} style={fieldStyles.button} />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, paddingTop: 12, textAlignVertical: 'top' },
  code: { fontFamily: fontFamilies.semibold, fontSize: 18, letterSpacing: 4 },
});
