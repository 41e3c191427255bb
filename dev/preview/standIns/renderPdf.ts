// The legacy build includes the polyfills that Debian's Chromium may need.
import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

import { readBlob } from './temporaryFiles';

const CANVAS_WIDTH = 1170;

GlobalWorkerOptions.workerSrc = workerUrl;

// pdf.js fetches its image decoders and standard fonts by file name from two directories.
const decoderUrls = import.meta.glob<string>('../../../node_modules/pdfjs-dist/wasm/*.wasm', {
  query: '?url',
  import: 'default',
  eager: true,
});
const fontUrls = import.meta.glob<string>(
  '../../../node_modules/pdfjs-dist/standard_fonts/*.{pfb,ttf}',
  { query: '?url', import: 'default', eager: true },
);

function getDirectoryUrl(fileUrls: Record<string, string>): string {
  const [fileUrl = ''] = Object.values(fileUrls);
  return new URL('.', new URL(fileUrl, location.href)).href;
}

/** Draws each page of the PDF at `uri` on its own canvas. */
export async function renderPdf(uri: string): Promise<HTMLCanvasElement[]> {
  const loadingTask = getDocument({
    data: await (await readBlob(uri)).arrayBuffer(),
    wasmUrl: getDirectoryUrl(decoderUrls),
    standardFontDataUrl: getDirectoryUrl(fontUrls),
  });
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
