import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Heading } from '../text/Heading';
import { MAX_PINNED_FONT_SCALE, Text } from '../text/Text';
import { createThemedStyles, useIsLargeText } from '../theme/theme';

export interface ScreenTitleProps {
  title: string;
  /** A title is otherwise cut after 3 lines. Needs a screen that scrolls. */
  showsFullTitle?: boolean;
  subtitle?: string;
  /** Drawn before the title, which is then smaller, as on an organization's sheet. */
  titleLeading?: ReactNode;
  /** Drawn after the title: icon buttons, an avatar, a ring or a pill. */
  actions?: ReactNode;
}

const LONG_TITLE_LENGTH = 22;

export function ScreenTitle({
  title,
  showsFullTitle,
  subtitle,
  titleLeading,
  actions,
  isPinned,
}: ScreenTitleProps & { isPinned: boolean }): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isCompact = isLargeText || Boolean(titleLeading) || title.length > LONG_TITLE_LENGTH;
  const subtitleText = subtitle ? (
    <Text
      variant={titleLeading ? 'caption' : 'small'}
      color="textMuted"
      maxFontSizeMultiplier={isPinned ? MAX_PINNED_FONT_SCALE : undefined}
    >
      {subtitle}
    </Text>
  ) : null;
  return (
    <View style={styles.block}>
      <View style={styles.row}>
        {!isLargeText && titleLeading}
        <View style={styles.text}>
          <Heading
            level={1}
            variant={isCompact ? 'headline' : 'display'}
            numberOfLines={showsFullTitle ? undefined : 3}
            style={styles.title}
          >
            {title}
          </Heading>
          {!isLargeText && subtitleText}
        </View>
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
      {isLargeText && subtitleText}
    </View>
  );
}

const useStyles = createThemedStyles(({ heights, spacing }) => ({
  block: { paddingHorizontal: spacing.gutter },
  // The descenders of Plus Jakarta Sans extend below the line box.
  title: { paddingBottom: spacing.xs, marginBottom: -spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: heights.touchTarget,
  },
  text: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
