import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../feedback/useAnnouncement';
import { Text } from '../text/Text';
import { createThemedStyles } from '../theme/theme';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** The label and message around a control that carries its own accessible name. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="control" weight="medium">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const useFieldStyles = createThemedStyles(
  ({ colors, heights, radius, spacing, typography }) => ({
    field: { gap: 6 },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: heights.field,
      borderWidth: 1,
      borderColor: colors.fieldBorder,
      borderRadius: radius.field,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
    readOnly: { borderColor: colors.divider, backgroundColor: colors.fill },
    // No `lineHeight`: it shifts the text of a single-line input off centre on iOS.
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: spacing.md,
      paddingVertical: 10,
      color: colors.text,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      // The box draws the focus ring.
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    leadingIcon: { paddingLeft: spacing.md },
    button: { marginVertical: -1 },
  }),
);
