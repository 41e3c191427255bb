import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { Action } from '../buttons/action';
import { Touchable } from '../buttons/Touchable';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { createThemedStyles, useTheme } from '../theme/theme';
import { toneColors, type Tone } from '../theme/tones';

export interface ChipProps extends Action {
  icon?: IconName;
  trailingIcon?: IconName;
  tone?: Tone;
  /** When defined, the chip is a `selectionRole` control instead of a button. */
  selected?: boolean;
  selectionRole?: 'checkbox' | 'radio';
  disabled?: boolean;
  accessibilityLabel?: string;
}

const selectedColors = { foreground: 'onPrimary', background: 'primary' } as const;
const defaultColors = { foreground: 'text', background: 'fill' } as const;

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  tone = 'neutral',
  selected,
  selectionRole = 'checkbox',
  disabled,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const unselectedColors = tone === 'neutral' ? defaultColors : toneColors[tone];
  const { foreground, background } = selected ? selectedColors : unselectedColors;
  return (
    <Touchable
      role={selected === undefined ? 'button' : selectionRole}
      aria-checked={selected}
      aria-label={accessibilityLabel ?? label}
      disabled={disabled}
      onPress={() => onPress()}
      hitSlop={{ top: HIT_SLOP, bottom: HIT_SLOP }}
      style={[styles.chip, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <Text variant="control" color={foreground} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
    </Touchable>
  );
}

export interface ChipRowProps {
  /** Wraps onto several lines instead of scrolling through the screen's gutters. */
  wrap?: boolean;
  children: ReactNode;
}

export function ChipRow({ wrap = false, children }: ChipRowProps): ReactElement {
  const styles = useStyles();
  if (wrap) {
    return <View style={styles.wrappingRow}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollingRow}
    >
      {children}
    </ScrollView>
  );
}

const HIT_SLOP = 6;

const useStyles = createThemedStyles(({ heights, radius, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: heights.compact,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
  },
  label: { flexShrink: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -HIT_SLOP,
  },
  scrollingRow: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: HIT_SLOP },
}));
