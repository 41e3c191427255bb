import {
  createThemedStyles,
  Icon,
  Spinner,
  Text,
  Touchable,
  useIsNarrowWindow,
  type IconAction,
} from '@liasse/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export interface ToolbarAction extends IconAction {
  /** The full name, where `label` is shortened to fit. */
  accessibilityLabel?: string;
  destructive?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

const MAX_FONT_SCALE = 1.15;

/** A screen's `footer`. Falsy entries are skipped. */
export function Toolbar({ actions }: { actions: (ToolbarAction | false)[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.toolbar}>
      {actions.map((action) => action && <ToolbarButton key={action.icon} {...action} />)}
    </View>
  );
}

function ToolbarButton(action: ToolbarAction): ReactElement {
  const { icon, label, accessibilityLabel = label, destructive, disabled, busy } = action;
  const styles = useStyles();
  // On a narrow phone, the longest label does not fit an equal share of the width.
  const flexBasis = useIsNarrowWindow() ? 'auto' : 0;
  const color = destructive ? 'error' : 'primary';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => action.onPress()}
      style={[styles.button, { flexBasis }, destructive && styles.destructiveButton]}
    >
      <View style={styles.icon}>
        {busy ? <Spinner label={label} /> : <Icon name={icon} color={color} />}
      </View>
      <Text
        variant="tab"
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, heights, radius, spacing }) => ({
  toolbar: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: heights.button,
    paddingVertical: 6,
    gap: 2,
    borderRadius: radius.button,
    backgroundColor: colors.primaryContainer,
  },
  destructiveButton: { backgroundColor: colors.errorContainer },
  icon: { height: 24, justifyContent: 'center' },
}));
