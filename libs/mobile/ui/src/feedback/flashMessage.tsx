import { spacing } from '@liasse/design-tokens';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
  type MessageComponentProps,
} from 'react-native-flash-message';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Action } from '../buttons/action';
import { Button } from '../buttons/Button';
import type { IconName } from '../icons/glyphs';
import { IconTile } from '../icons/IconTile';
import { Text } from '../text/Text';
import { createThemedStyles, useIsLargeText } from '../theme/theme';
import type { Tone } from '../theme/tones';
import { useAnimatedNumber } from '../theme/useAnimatedNumber';
import { toneIcons } from './Notice';
import { useAnnouncement } from './useAnnouncement';

export interface FlashMessageOptions {
  message: string;
  description?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 7000;

export function showFlashMessage(options: FlashMessageOptions): void {
  showMessage({
    message: options.message,
    duration: options.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    renderCustomContent: () => <FlashCard {...options} />,
  });
}

export function hideFlashMessage(): void {
  hideMessage();
}

/** Render once, after the app's content and before the lock screen. */
export function FlashMessageHost(): ReactElement {
  // The library's exit animation discards a message that is shown while it runs.
  return <FlashMessage position="top" animated={false} MessageComponent={CustomContent} />;
}

function CustomContent({ message, renderCustomContent }: MessageComponentProps): ReactElement {
  return <>{renderCustomContent?.({ message: message.message })}</>;
}

function FlashCard({
  message,
  description,
  tone = 'neutral',
  icon,
  action,
}: FlashMessageOptions): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const offset = useAnimatedNumber(0, -spacing.xxl);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useAnnouncement(message);

  function handleActionPress(): void {
    hideMessage();
    action?.onPress();
  }

  return (
    <Animated.View
      style={[
        styles.card,
        !isLargeText && styles.row,
        { marginTop: insets.top + spacing.xs },
        slideStyle,
      ]}
    >
      <Pressable
        role="alert"
        tabIndex={-1}
        onPress={hideFlashMessage}
        style={[styles.message, !isLargeText && styles.fill]}
      >
        {!isLargeText && <IconTile icon={icon ?? toneIcons[tone]} tone={tone} size={32} />}
        <View style={styles.fill}>
          <Text variant="small" weight="medium">
            {message}
          </Text>
          {description ? (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          ) : null}
        </View>
      </Pressable>
      {action && (
        <Button
          compact
          variant="text"
          label={action.label}
          onPress={handleActionPress}
          style={isLargeText && styles.stackedAction}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  card: {
    marginHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  fill: { flex: 1 },
  stackedAction: { alignSelf: 'flex-end' },
}));
