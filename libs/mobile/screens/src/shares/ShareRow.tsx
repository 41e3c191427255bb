import type { Document, Share } from '@liasse/api-client';
import { useFormatters, useTranslation } from '@liasse/core';
import { getShareAudience } from '@liasse/features';
import { DocumentThumbnail, ListRow, Text, toneColors } from '@liasse/ui';
import type { ReactElement } from 'react';
import { Thumbnail } from '../documents/Thumbnail';
import { getRowStatus, getShareTitle, getViewCountText } from './sharesViewModel';

interface ShareRowProps {
  share: Share;
  firstDocument: Document | undefined;
  currentTime: number;
  onPress: () => void;
}

export function ShareRow({
  share,
  firstDocument,
  currentTime,
  onPress,
}: ShareRowProps): ReactElement {
  const { t } = useTranslation();
  const status = getRowStatus(share, currentTime, t, useFormatters());

  return (
    <ListRow
      title={getShareTitle(share, firstDocument, t)}
      titleLines={3}
      subtitle={`${getShareAudience(share, t)} · ${getViewCountText(share, t)}`}
      leading={
        firstDocument ? <Thumbnail document={firstDocument} /> : <DocumentThumbnail icon="file" />
      }
      chevron
      onPress={onPress}
    >
      <Text variant="caption" weight="medium" color={toneColors[status.tone].foreground}>
        {status.text}
      </Text>
    </ListRow>
  );
}
