import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ButtonAction } from '../buttons/action';
import { Button } from '../buttons/Button';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { createThemedStyles, useIsLargeText, useTheme } from '../theme/theme';
import { toneColors, type Tone } from '../theme/tones';
import { useAnnouncement } from './useAnnouncement';

export const toneIcons = {
  neutral: 'info',
  primary: 'info',
  success: 'circle-check',
  warning: 'triangle-alert',
  error: 'circle-alert',
} as const satisfies Record<Tone, IconName>;

export interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
  /** A footnote without a background. */
  plain?: boolean;
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
  plain = false,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  const isLargeText = useIsLargeText();
  const isAlert = tone === 'error';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      style={[styles.notice, !plain && [styles.filled, { backgroundColor: colors[background] }]]}
    >
      {!isLargeText && <Icon name={icon ?? toneIcons[tone]} size={18} color={foreground} />}
      <View style={styles.body}>
        <View accessible role={isAlert ? 'alert' : undefined} style={styles.text}>
          {title ? (
            <Text variant="control" color={tone === 'neutral' ? 'text' : foreground}>
              {title}
            </Text>
          ) : null}
          <Text
            variant={plain ? 'caption' : 'control'}
            weight="regular"
            color={plain ? foreground : 'text'}
          >
            {message}
          </Text>
        </View>
        {action && (
          <Button
            compact
            variant="secondary"
            {...action}
            style={[styles.action, !plain && styles.actionOnFill]}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  notice: { flexDirection: 'row', gap: spacing.sm },
  filled: { gap: 10, padding: 14, borderRadius: radius.button },
  body: { flex: 1, gap: 10 },
  text: { gap: 2 },
  action: { alignSelf: 'flex-start' },
  actionOnFill: { backgroundColor: colors.surface },
}));
