import type { LocalFile, Scanner } from '@liasse/core';

import { getDeviceState } from '../device/deviceStore';
import { drawPaperPage } from './drawPaperPage';
import { writeTemporaryBlob } from './temporaryFiles';

async function capturePage(scanId: string, pageNumber: number): Promise<LocalFile> {
  const canvas = drawPaperPage(scanId.slice(0, 8).toUpperCase(), pageNumber);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return writeTemporaryBlob(`scans/${scanId}/page-${pageNumber}.jpg`, jpeg);
}

export const scanner: Scanner = {
  async scanPages() {
    const { scanOutcome, scanPageCount } = getDeviceState();
    if (scanOutcome !== 'scanned') return { status: scanOutcome };
    const scanId = crypto.randomUUID();
    const pages = await Promise.all(
      Array.from({ length: scanPageCount }, (_, index) => capturePage(scanId, index + 1)),
    );
    return { status: 'scanned', pages };
  },
};
