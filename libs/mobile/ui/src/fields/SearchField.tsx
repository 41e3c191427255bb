import type { ReactElement } from 'react';

import { createThemedStyles } from '../theme/theme';
import { TextField, type TextFieldProps } from './TextField';

export interface SearchFieldProps extends Pick<
  TextFieldProps,
  'ref' | 'label' | 'placeholder' | 'autoFocus' | 'onSubmitEditing'
> {
  value: string;
  onChangeText: (text: string) => void;
  clearLabel: string;
}

export function SearchField({ clearLabel, ...fieldProps }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { label, value, onChangeText } = fieldProps;
  return (
    <TextField
      hideLabel
      role="searchbox"
      icon="search"
      placeholder={label}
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
