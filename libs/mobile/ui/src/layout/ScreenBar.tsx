import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from '../buttons/action';
import { IconButton } from '../buttons/IconButton';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { Heading } from '../text/Heading';
import { MAX_PINNED_FONT_SCALE, Text } from '../text/Text';
import { createThemedStyles } from '../theme/theme';

export interface ScreenBarProps {
  /** `label` names the previous screen. */
  back?: Action & { accessibilityLabel?: string };
  cancel?: Action;
  barTitle?: string;
  barActions?: ReactNode;
  /** A text action opposite `cancel`. */
  textAction?: Action;
  menu?: Action;
}

export function ScreenBar({
  back,
  cancel,
  barTitle,
  barActions,
  textAction,
  menu,
}: ScreenBarProps): ReactElement {
  const styles = useStyles();
  const leadingAction = back ?? cancel;
  const hasTrailingAction = Boolean(barActions ?? textAction ?? menu);
  return (
    <View style={styles.bar}>
      <View style={[styles.side, Boolean(barTitle) && styles.leadingSide]}>
        {leadingAction && (
          <Touchable
            aria-label={back?.accessibilityLabel ?? leadingAction.label}
            onPress={() => leadingAction.onPress()}
            style={[styles.leadingAction, back && styles.back]}
          >
            {back && <Icon name="chevron-left" size={24} />}
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
              style={styles.shrink}
            >
              {leadingAction.label}
            </Text>
          </Touchable>
        )}
      </View>
      {barTitle ? (
        <Heading
          level={1}
          variant="body"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.shrink}
        >
          {barTitle}
        </Heading>
      ) : null}
      <View
        style={[
          styles.trailing,
          Boolean(barTitle) && [
            styles.side,
            hasTrailingAction ? styles.trailingSide : styles.emptySide,
          ],
        ]}
      >
        {barActions}
        {textAction && (
          <Touchable
            aria-label={textAction.label}
            onPress={() => textAction.onPress()}
            style={styles.textAction}
          >
            <Text weight="semibold" color="primary" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
              {textAction.label}
            </Text>
          </Touchable>
        )}
        {menu && <IconButton icon="ellipsis" {...menu} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ heights, spacing }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: heights.touchTarget },
  side: { flex: 1, flexDirection: 'row' },
  leadingSide: { minWidth: 112 },
  trailingSide: { minWidth: 100 },
  // A long title moves off centre before it is cut.
  emptySide: { minWidth: spacing.gutter },
  trailing: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  leadingAction: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: heights.touchTarget,
    minWidth: heights.touchTarget,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  textAction: {
    justifyContent: 'center',
    minHeight: heights.touchTarget,
    paddingHorizontal: spacing.gutter,
  },
  back: { paddingLeft: spacing.md },
  shrink: { flexShrink: 1 },
}));
