export {
  universeColors,
  type ColorName,
  type ColorScheme,
  type UniverseCode,
} from '@liasse/design-tokens';

export type { Action, ButtonAction, IconAction } from './buttons/action';
export * from './buttons/Button';
export {
  FloatingActionButton,
  type FloatingActionButtonProps,
} from './buttons/FloatingActionButton';
export * from './buttons/IconButton';
export { Touchable, type TouchableProps } from './buttons/Touchable';
export { Checkbox, type CheckboxProps } from './controls/Checkbox';
export * from './controls/Chip';
export * from './controls/SegmentedControl';
export { Switch, type SwitchProps } from './controls/Switch';
export * from './feedback/EmptyState';
export * from './feedback/flashMessage';
export * from './feedback/ListState';
export { Notice, type NoticeProps } from './feedback/Notice';
export * from './feedback/OfflineStrip';
export * from './feedback/Skeleton';
export * from './feedback/StatusPill';
export * from './feedback/useAnnouncement';
export { Field, type FieldProps } from './fields/Field';
export * from './fields/SearchField';
export * from './fields/SelectField';
export * from './fields/TextField';
export * from './icons/Avatar';
export type { IconName } from './icons/glyphs';
export * from './icons/Icon';
export * from './icons/IconTile';
export * from './icons/Monogram';
export * from './icons/universeIcons';
export * from './illustrations/Logo';
export * from './illustrations/PaperStack';
export { Card, Divider, type CardProps } from './layout/Card';
export * from './layout/HeroCard';
export * from './layout/Screen';
export * from './layout/Section';
export * from './layout/Stack';
export * from './layout/UniverseGrid';
export * from './layout/useIsFirstFrame';
export * from './lists/ActionRow';
export * from './lists/CardList';
export type { CardListSection } from './lists/cardListEntries';
export * from './lists/DateBadge';
export * from './lists/DocumentThumbnail';
export * from './lists/ListRow';
export * from './lists/RowIconButton';
export * from './lists/SwitchRow';
export * from './navigation/TabBar';
export * from './navigation/useAndroidBackPress';
export * from './pin/Keypad';
export * from './pin/PinDots';
export * from './progress/ProgressBar';
export * from './progress/ProgressRing';
export * from './progress/Spinner';
export { closeAllSheets } from './sheets/closeAllSheets';
export * from './sheets/ConfirmSheet';
export * from './sheets/MenuSheet';
export * from './sheets/OptionSheet';
export * from './sheets/Sheet';
export { SheetHost } from './sheets/SheetHost';
export * from './sheets/TextPromptSheet';
export * from './text/Heading';
export * from './text/Text';
export { useHaptics, type HapticKind, type PlayHaptic } from './theme/haptics';
export {
  createThemedStyles,
  useIsLargeText,
  useIsNarrowWindow,
  useTheme,
  type Theme,
} from './theme/theme';
export * from './theme/ThemeProvider';
export { toneColors, type Tone } from './theme/tones';
