import { spacing } from '@liasse/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../buttons/action';
import { IconButton } from '../buttons/IconButton';
import { Touchable } from '../buttons/Touchable';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { useIsLargeText } from '../theme/theme';
import { Field, useFieldStyles, type FieldProps } from './Field';

export interface SelectFieldProps extends FieldProps {
  value?: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  /** Replaces the chevron while there is a value. */
  clear?: Action;
  disabled?: boolean;
}

export function SelectField({
  value,
  placeholder,
  icon,
  onPress,
  clear,
  disabled,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const isLargeText = useIsLargeText();
  const text = value || placeholder;
  const clearAction = value ? clear : undefined;
  return (
    <Field {...fieldProps}>
      <View
        style={[
          fieldStyles.box,
          disabled && fieldStyles.readOnly,
          Boolean(fieldProps.error) && fieldStyles.invalid,
        ]}
      >
        <Touchable
          aria-label={text ? `${fieldProps.label}, ${text}` : fieldProps.label}
          disabled={disabled}
          onPress={() => onPress()}
          style={styles.button}
        >
          {icon && !isLargeText && <Icon name={icon} size={18} color="textMuted" />}
          <Text color={value ? 'text' : 'textMuted'} style={styles.value}>
            {text}
          </Text>
          {!clearAction && <Icon name="chevron-down" size={18} color="textMuted" />}
        </Touchable>
        {clearAction && (
          <IconButton
            {...clearAction}
            icon="x"
            size={18}
            color="textMuted"
            disabled={disabled}
            style={fieldStyles.button}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.md },
  value: { flex: 1 },
});
