import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { MAX_PINNED_FONT_SCALE, Text } from '../text/Text';
import { createThemedStyles } from '../theme/theme';

export interface OfflineStripProps {
  label: string;
  /** For example "1 change waiting". */
  detail?: string;
  icon?: IconName;
}

export function OfflineStrip({
  label,
  detail,
  icon = 'wifi-off',
}: OfflineStripProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="status" aria-live="polite" style={styles.strip}>
      <Icon name={icon} size={18} color="warning" />
      <View style={styles.text}>
        <Text
          variant="small"
          weight="semibold"
          color="warning"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        >
          {label}
        </Text>
        {detail ? (
          <Text variant="small" color="warning" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingVertical: 10,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.warningContainer,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
