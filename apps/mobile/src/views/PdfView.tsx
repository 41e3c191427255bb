import type { PdfViewProps } from '@liasse/core';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import Pdf from 'react-native-pdf';

import { FILE_SCHEME } from '../files/paths';

/**
 * The library strips the scheme and decodes once in JavaScript. iOS then decodes the result as a
 * path and Android parses it as a URI, so a name with "%" or ":" needs a second encoding.
 */
function encodeSourceUri(uri: string): string {
  const nativeValue = Platform.OS === 'ios' ? uri.slice(FILE_SCHEME.length) : uri;
  return FILE_SCHEME + encodeURIComponent(nativeValue);
}

export function PdfView({
  uri,
  backgroundColor,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri: encodeSourceUri(uri) }}
      trustAllCerts={false}
      fitPolicy={0}
      maxScale={5}
      onPageChanged={onPageChange}
      onLoadComplete={(pageCount) => onPageChange?.(1, pageCount)}
      onError={() => onError()}
      style={{ flex: 1, backgroundColor }}
    />
  );
}
