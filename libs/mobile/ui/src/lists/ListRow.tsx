import type { ColorName } from '@liasse/design-tokens';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { DISABLED_OPACITY } from '../buttons/Touchable';
import { CheckMark } from '../controls/Checkbox';
import { SwitchTrack } from '../controls/Switch';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { IconTile } from '../icons/IconTile';
import { RowDividerContext } from '../layout/Card';
import { Text } from '../text/Text';
import { createThemedStyles, useIsLargeText, useIsNarrowWindow } from '../theme/theme';
import { toneColors, type Tone } from '../theme/tones';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** Doubled at large text sizes, where a line holds fewer words. */
  titleLines?: number;
  strikethrough?: boolean;
  /** A string, or strings mixed with nested `Text` elements. */
  subtitle?: ReactNode;
  subtitleTone?: Tone;
  /** Shorthand for a grey `IconTile` as `leading`; omitted at large text sizes. */
  icon?: IconName;
  leading?: ReactNode;
  /** Muted text before the chevron. */
  value?: string;
  /** Non-interactive content; a control belongs in `trailingAction`. */
  trailing?: ReactNode;
  /** Unlike `trailing`, it stays beside the text at large text sizes. */
  statusIcon?: ReactNode;
  /** Controls, rendered as siblings of the pressable area. */
  leadingAction?: ReactNode;
  trailingAction?: ReactNode;
  /** Full-width content under the row, outside the pressable area. */
  footer?: ReactNode;
  /** Non-interactive content under the subtitle. */
  children?: ReactNode;
  chevron?: boolean;
  /** When defined, the row is a `selectionRole` control and draws its state. */
  selected?: boolean;
  selectionRole?: 'checkbox' | 'radio' | 'switch';
  disabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  accessibilityLabel?: string;
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    leadingAction,
    trailingAction,
    footer,
    selected,
    selectionRole = 'checkbox',
    disabled,
    onPress,
    onLongPress,
  } = props;
  const styles = useStyles();
  const hasDivider = useContext(RowDividerContext);
  const isLargeText = useIsLargeText();
  // A labelled button then goes under the text, while an icon button still fits beside it.
  const isNarrow = useIsNarrowWindow() && !leadingAction;
  const [isPressed, setIsPressed] = useState(false);
  const mainStyle = [
    styles.main,
    Boolean(leadingAction) && styles.mainAfterAction,
    Boolean(trailingAction) && styles.mainBeforeAction,
    isLargeText && styles.mainLargeText,
    isNarrow && styles.mainNarrow,
    disabled && styles.disabled,
  ];

  return (
    <View style={[hasDivider && styles.divider, isPressed && styles.pressed]}>
      <View style={[styles.row, (isLargeText || isNarrow) && styles.wrap]}>
        {leadingAction}
        {onPress ? (
          <Pressable
            role={selected === undefined ? 'button' : selectionRole}
            aria-checked={selected}
            aria-label={props.accessibilityLabel}
            disabled={disabled}
            onPress={() => onPress()}
            onLongPress={onLongPress}
            onPressIn={() => setIsPressed(true)}
            onPressOut={() => setIsPressed(false)}
            style={mainStyle}
          >
            <RowContent {...props} />
          </Pressable>
        ) : (
          <View accessible aria-disabled={disabled} style={mainStyle}>
            <RowContent {...props} />
          </View>
        )}
        {trailingAction ? <View style={styles.trailingAction}>{trailingAction}</View> : null}
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

function RowContent(props: ListRowProps): ReactElement {
  const {
    title,
    titleLines,
    subtitle,
    subtitleTone = 'neutral',
    icon,
    leading,
    value,
    trailing,
    selected,
    selectionRole = 'checkbox',
  } = props;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  // Between `leading` and the chevron, a long word would not fit on one line.
  const isLeadingStacked = useIsNarrowWindow() && isLargeText && Boolean(leading);
  const valueText = value ? (
    <Text
      variant="caption"
      color="textMuted"
      align={isLargeText ? 'left' : 'right'}
      style={!isLargeText && styles.value}
    >
      {value}
    </Text>
  ) : null;
  return (
    <>
      {!isLeadingStacked && (leading ?? (icon && !isLargeText && <IconTile icon={icon} />))}
      <View style={styles.text}>
        {isLeadingStacked && <View style={styles.stackedLeading}>{leading}</View>}
        <Text
          weight="medium"
          color={props.titleColor}
          numberOfLines={titleLines && isLargeText ? titleLines * 2 : titleLines}
          style={props.strikethrough && styles.strikethrough}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={toneColors[subtitleTone].foreground}>
            {subtitle}
          </Text>
        ) : null}
        {props.children}
        {isLargeText && valueText}
        {isLargeText && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {!isLargeText && valueText}
      {!isLargeText && trailing ? <View>{trailing}</View> : null}
      {props.statusIcon}
      {selected !== undefined && selectionRole === 'switch' && <SwitchTrack value={selected} />}
      {selected !== undefined && selectionRole !== 'switch' && <CheckMark checked={selected} />}
      {props.chevron && !isLeadingStacked && (
        <Icon name="chevron-right" size={18} color="textMuted" />
      )}
    </>
  );
}

const HORIZONTAL_PADDING = 14;

const useStyles = createThemedStyles(({ colors, heights, spacing }) => ({
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
  pressed: { backgroundColor: colors.fill },
  disabled: { opacity: DISABLED_OPACITY },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  wrap: { flexWrap: 'wrap' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: heights.row,
    paddingVertical: 10,
    paddingHorizontal: HORIZONTAL_PADDING,
  },
  mainAfterAction: { paddingLeft: 2 },
  mainBeforeAction: { paddingRight: spacing.sm },
  mainLargeText: { minWidth: '65%' },
  mainNarrow: { minWidth: '70%' },
  text: { flex: 1, gap: 1 },
  strikethrough: { textDecorationLine: 'line-through' },
  value: { maxWidth: '45%' },
  stackedLeading: { alignItems: 'flex-start', paddingVertical: spacing.xs },
  stackedTrailing: { alignItems: 'flex-start', paddingTop: spacing.xs },
  trailingAction: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingRight: HORIZONTAL_PADDING,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: HORIZONTAL_PADDING,
    paddingBottom: HORIZONTAL_PADDING,
  },
}));
