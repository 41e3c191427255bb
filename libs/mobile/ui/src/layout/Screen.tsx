import { spacing } from '@liasse/design-tokens';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  FLOATING_ACTION_SIZE,
  FloatingActionButton,
  type FloatingActionButtonProps,
} from '../buttons/FloatingActionButton';
import { createThemedStyles } from '../theme/theme';
import { useRefreshControl, type RefreshProps } from './refreshControl';
import { ScreenBar, type ScreenBarProps } from './ScreenBar';
import { ScreenTitle, type ScreenTitleProps } from './ScreenTitle';
import { useBottomInset } from './useBottomInset';

export interface ScreenProps extends ScreenBarProps, Partial<ScreenTitleProps>, RefreshProps {
  /** A full-width strip under the title that stays visible while the content scrolls. */
  banner?: ReactNode;
  /** When false, `children` fill the screen without padding: for a `CardList` or a viewer. */
  scroll?: boolean;
  footer?: ReactNode;
  floatingAction?: FloatingActionButtonProps;
  children?: ReactNode;
}

const BottomClearanceContext = createContext<number>(spacing.lg);

/** The bottom padding that keeps scrolled content clear of the home bar and floating button. */
export function useBottomClearance(): number {
  return useContext(BottomClearanceContext);
}

export function Screen(props: ScreenProps): ReactElement {
  const { title, banner, scroll = true, footer, floatingAction, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(props);
  const hasBar = Boolean(
    props.back ?? props.cancel ?? props.barTitle ?? props.barActions ?? props.menu,
  );
  const bodyInset = footer ? 0 : bottomInset;
  const bottomClearance =
    bodyInset + spacing.lg + (floatingAction ? FLOATING_ACTION_SIZE + spacing.lg : 0);

  const titleBlock = (
    <View
      style={
        title
          ? [
              styles.title,
              hasBar && styles.titleUnderBar,
              Boolean(props.titleLeading ?? props.subtitle) && styles.detailedTitle,
            ]
          : undefined
      }
    >
      {title ? <ScreenTitle {...props} title={title} isPinned={!scroll} /> : null}
    </View>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {hasBar && <ScreenBar {...props} />}
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView
              contentContainerStyle={styles.grow}
              stickyHeaderIndices={[1]}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
            >
              {titleBlock}
              <View>{banner}</View>
              <View style={[styles.content, { paddingBottom: bottomClearance }]}>{children}</View>
            </ScrollView>
          ) : (
            <BottomClearanceContext value={bottomClearance}>
              {titleBlock}
              {banner}
              <View style={styles.fill}>{children}</View>
            </BottomClearanceContext>
          )}
          {floatingAction && (
            <View style={[styles.floatingAction, { bottom: bodyInset + spacing.lg }]}>
              <FloatingActionButton {...floatingAction} />
            </View>
          )}
        </View>
        {footer ? (
          <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  title: { paddingTop: spacing.xs, paddingBottom: spacing.xs },
  titleUnderBar: { paddingTop: 0 },
  detailedTitle: { paddingBottom: spacing.md },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  floatingAction: { position: 'absolute', right: spacing.gutter },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
