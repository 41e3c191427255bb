import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';
import { useHaptics } from '../theme/haptics';
import { createThemedStyles, useIsLargeText, useIsNarrowWindow } from '../theme/theme';

export interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Exposes tabs instead of radio buttons, where the control switches between views. */
  tabs?: boolean;
  disabled?: boolean;
}

// Tabs do not scroll away with their content, so they must stay on one line.
const MAX_TAB_FONT_SCALE = 1.5;

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  tabs = false,
  disabled,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const playHaptic = useHaptics();
  const isLargeText = useIsLargeText();
  const maxEqualSegmentCount = useIsNarrowWindow() ? 2 : 3;
  // More labels, or large text, fit only when each segment starts from its label's width.
  const flexBasis = options.length > maxEqualSegmentCount || isLargeText ? 'auto' : 0;
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, isLargeText && styles.wrap]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role={tabs ? 'tab' : 'radio'}
            aria-selected={tabs ? isSelected : undefined}
            aria-checked={tabs ? undefined : isSelected}
            disabled={disabled}
            onPress={() => {
              playHaptic?.('selection');
              onChange(option.value);
            }}
            hitSlop={{ top: 6, bottom: 6 }}
            style={[styles.segment, { flexBasis }, isSelected && styles.selected]}
          >
            <Text
              variant="control"
              color={isSelected ? 'text' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={tabs ? MAX_TAB_FONT_SCALE : undefined}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, heights, radius, spacing }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.button,
    backgroundColor: colors.fill,
  },
  wrap: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: heights.compact,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: 9,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
