import type { Share, ShareState } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import { getShareState } from '@liasse/features';
import { Heading, IconTile, Stack, StatusPill, Text, useIsLargeText } from '@liasse/ui';
import type { IconName, Tone } from '@liasse/ui';
import type { ReactElement } from 'react';
import { getShareTitle } from '../sharesViewModel';
import { useDocumentsById } from '../useDocumentsById';

const STATE_STYLES = {
  active: { icon: 'send', tone: 'success' },
  expired: { icon: 'clock', tone: 'neutral' },
  revoked: { icon: 'link-2-off', tone: 'error' },
} satisfies Record<ShareState, { icon: IconName; tone: Tone }>;

interface ShareHeaderProps {
  share: Share;
  currentTime: number;
  isNew: boolean;
}

export function ShareHeader({ share, currentTime, isNew }: ShareHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const title = getShareTitle(share, useDocumentsById().get(share.docIds[0] ?? ''), t);
  const state = getShareState(share, currentTime);
  const { icon, tone } = STATE_STYLES[state];

  return (
    <Stack direction="row">
      {!isLargeText && <IconTile icon={isNew ? 'check' : icon} tone={tone} size={56} />}
      <Stack fill gap="xs" align="flex-start">
        <Heading>{isNew ? t('shares.details.readyTitle') : title}</Heading>
        {isNew ? (
          <Text variant="small" color="textMuted">
            {title}
          </Text>
        ) : (
          <StatusPill label={t(`shares.state.${state}`)} tone={tone} />
        )}
      </Stack>
    </Stack>
  );
}
