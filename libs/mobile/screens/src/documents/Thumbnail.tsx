import type { Document } from '@liasse/api-client';
import { useThumbnailUri } from '@liasse/features';
import { DocumentThumbnail } from '@liasse/ui';
import type { ReactElement } from 'react';
import { DOC_TYPE_TILES } from './typeIcons';

interface ThumbnailProps {
  document: Pick<Document, 'id' | 'docType' | 'hasThumbnail'>;
  width?: number;
}

/** The document's first page, or its type's icon until that has loaded. */
export function Thumbnail({ document, width }: ThumbnailProps): ReactElement {
  const uri = useThumbnailUri(document);
  return <DocumentThumbnail {...DOC_TYPE_TILES[document.docType]} uri={uri} width={width} />;
}
