import { motion, spacing } from '@liasse/design-tokens';
import { memo, useEffect, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useAnnouncement } from '../feedback/useAnnouncement';
import { useBottomInset } from '../layout/useBottomInset';
import { useAndroidBackPress } from '../navigation/useAndroidBackPress';
import { Heading } from '../text/Heading';
import { Text } from '../text/Text';
import { createThemedStyles, useIsLargeText } from '../theme/theme';
import { useCloseAllHandler } from './closeAllSheets';
import type { SheetProps } from './Sheet';
import { useSheetStack } from './SheetHost';

const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 900;

// Under Reduce Motion this timing still runs, and drives a fade instead of the slide.
const timing = {
  duration: motion.transition,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};

export function SheetOverlay({
  visible,
  onClose,
  title,
  subtitle,
  closeLabel,
  footer,
  dismissible = true,
  scroll = true,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const isOnTop = useSheetStack(visible);
  const isMotionReduced = useReducedMotion();
  const isLargeText = useIsLargeText();
  // At large text sizes, a fixed subtitle can leave no room for the content.
  const isSubtitleScrolled = isLargeText && scroll;
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const openFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  function requestClose(): void {
    if (dismissible) {
      onClose();
    }
  }

  useEffect(() => {
    openFraction.set(withTiming(visible ? 1 : 0, timing));
  }, [visible, openFraction]);

  useAndroidBackPress(isOnTop, requestClose);
  useCloseAllHandler(visible, requestClose);
  useAnnouncement(isOnTop ? title : undefined);

  const panGesture = usePanGesture({
    enabled: dismissible,
    activeOffsetY: 8,
    onUpdate: (event) => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      'worklet';
      // Also reset on a close request, which the owner may refuse.
      dragOffset.set(withTiming(0, timing));
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(onClose);
      }
    },
  });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const panelStyle = useAnimatedStyle(() => {
    const slideOffset = isMotionReduced ? 0 : (1 - openFraction.get()) * panelHeight.get();
    return {
      opacity: isMotionReduced ? openFraction.get() : 1,
      transform: [{ translateY: slideOffset + dragOffset.get() }],
    };
  });

  const subtitleText = subtitle ? (
    <Text variant="caption" color="textMuted">
      {subtitle}
    </Text>
  ) : null;

  return (
    <GestureHandlerRootView style={[styles.overlay, !visible && styles.inactive]}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable accessible={false} tabIndex={-1} onPress={requestClose} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        aria-hidden={!isOnTop}
        style={[styles.frame, { paddingTop: topInset + spacing.md }]}
      >
        <Animated.View
          role="dialog"
          aria-modal={isOnTop}
          aria-label={title}
          onAccessibilityEscape={requestClose}
          onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
          style={[
            styles.panel,
            !scroll && styles.fill,
            { paddingBottom: Math.max(bottomInset, spacing.md) },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={panGesture}>
            <View collapsable={false} style={styles.header}>
              <Pressable
                role="button"
                aria-label={closeLabel}
                disabled={!dismissible}
                onPress={requestClose}
                hitSlop={spacing.md}
                style={styles.handleTarget}
              >
                <View style={styles.handle} />
              </Pressable>
              <Freeze isFrozen={!visible}>
                <Heading numberOfLines={3}>{title}</Heading>
                {!isSubtitleScrolled && subtitleText}
              </Freeze>
            </View>
          </GestureDetector>
          <Freeze isFrozen={!visible}>
            {scroll ? (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {isSubtitleScrolled && subtitleText}
                {children}
              </ScrollView>
            ) : (
              <View style={styles.fill}>{children}</View>
            )}
            {footer ? (
              <View style={[styles.footer, isLargeText && styles.dividedFooter]}>{footer}</View>
            ) : null}
          </Freeze>
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

/** Keeps the last children on screen while the sheet closes and its owner clears their data. */
const Freeze = memo(
  function Freeze({ children }: { isFrozen: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_, nextProps) => nextProps.isFrozen,
);

const useStyles = createThemedStyles(({ colors, radius }) => ({
  fill: { flex: 1 },
  overlay: { flex: 1, overflow: 'hidden' },
  inactive: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  handleTarget: {
    alignSelf: 'center',
    height: 28,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  handle: {
    width: 36,
    height: 5,
    borderRadius: 3,
    opacity: 0.45,
    backgroundColor: colors.fieldBorder,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
  // Large text usually overflows, and the line shows that it continues under the footer.
  dividedFooter: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
}));
