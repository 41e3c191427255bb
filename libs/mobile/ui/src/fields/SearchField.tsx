import type { ReactElement } from 'react';

import { createThemedStyles, useIsLargeText } from '../theme/theme';
import { TextField, type TextFieldProps } from './TextField';

export interface SearchFieldProps extends Pick<
  TextFieldProps,
  'ref' | 'label' | 'autoFocus' | 'onSubmitEditing'
> {
  value: string;
  onChangeText: (text: string) => void;
  clearLabel: string;
  /** The placeholder at large text sizes, where `label` would be cut. */
  shortLabel: string;
}

export function SearchField({
  clearLabel,
  shortLabel,
  ...fieldProps
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { label, value, onChangeText } = fieldProps;
  return (
    <TextField
      hideLabel
      role="searchbox"
      icon="search"
      placeholder={isLargeText ? shortLabel : label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      boxStyle={styles.box}
      trailingAction={
        value ? { icon: 'x', label: clearLabel, onPress: () => onChangeText('') } : undefined
      }
      {...fieldProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  box: { borderColor: colors.fill, borderRadius: radius.button, backgroundColor: colors.fill },
}));
