// The legacy build includes the polyfills that Debian's Chromium may need.
import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

import { readBlob } from './temporaryFiles';

const CANVAS_WIDTH = 1170;

GlobalWorkerOptions.workerSrc = workerUrl;

/** Draws each page of the PDF at `uri` on its own canvas. */
export async function renderPdf(uri: string): Promise<HTMLCanvasElement[]> {
  const loadingTask = getDocument({ data: await (await readBlob(uri)).arrayBuffer() });
  try {
    const pdf = await loadingTask.promise;
    const canvases = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const page = await pdf.getPage(pageNumber);
      const scale = CANVAS_WIDTH / page.getViewport({ scale: 1 }).width;
      const viewport = page.getViewport({ scale });
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      await page.render({ canvas, viewport }).promise;
      canvases.push(canvas);
    }
    return canvases;
  } finally {
    await loadingTask.destroy();
  }
}
