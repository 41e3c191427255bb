import type { LocalFile } from '@liasse/core';

export function startBrowserDownload(file: LocalFile): void {
  const anchor = document.createElement('a');
  anchor.href = file.uri;
  anchor.download = file.name;
  anchor.click();
}
