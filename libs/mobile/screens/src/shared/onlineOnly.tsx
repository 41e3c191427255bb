import { useIsOnline, usePlatform, useTranslation } from '@liasse/core';
import {
  Button,
  Icon,
  MAX_PINNED_FONT_SCALE,
  showFlashMessage,
  Stack,
  Text,
  type ButtonProps,
} from '@liasse/ui';
import type { ReactElement } from 'react';

/** A button for an action that cannot be queued: offline, it is disabled and says why. */
export function OnlineButton(props: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <Stack gap="sm">
      {!isOnline && (
        <Stack direction="row" justify="center" gap="sm">
          <Icon name="wifi-off" size={16} color="warning" />
          <Text
            variant="caption"
            weight="semibold"
            color="warning"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          >
            {t('common.offline.title')}
          </Text>
        </Stack>
      )}
      <Button {...props} disabled={props.disabled || !isOnline} />
    </Stack>
  );
}

/** The same rule for a row or a menu item: `onPress={requireOnline(syncNow)}`. */
export function useRequireOnline(): (action: () => void) => () => void {
  const { t } = useTranslation();
  const { network } = usePlatform();

  return (action) => () => {
    if (network.isOnline()) action();
    else
      showFlashMessage({ message: t('common.offline.title'), tone: 'warning', icon: 'wifi-off' });
  };
}
