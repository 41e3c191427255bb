import type { PdfViewProps } from '@liasse/core';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import './views.css';

const MAX_ZOOM = 3;

/** The page under a line that moves from the top to the bottom of the view as it scrolls. */
function getVisiblePageNumber(container: HTMLElement): number {
  const { scrollTop, scrollHeight, clientHeight } = container;
  const scrollFraction = scrollTop / Math.max(1, scrollHeight - clientHeight);
  const y = container.getBoundingClientRect().top + scrollFraction * clientHeight;
  const pages = [...container.children];
  return Math.max(1, pages.filter((page) => page.getBoundingClientRect().top <= y).length);
}

function getZoom(container: HTMLElement): number {
  return Number(container.style.getPropertyValue('--zoom'));
}

function setZoom(container: HTMLElement, zoom: number): void {
  container.style.setProperty('--zoom', String(Math.min(MAX_ZOOM, Math.max(1, zoom))));
}

/** Zooms on a double click, and on a trackpad pinch, which arrives as Ctrl + wheel. */
function attachZoomGestures(container: HTMLElement | null): void {
  if (!container) return;
  setZoom(container, 1);
  container.ondblclick = () => setZoom(container, getZoom(container) > 1 ? 1 : 2);
  container.onwheel = (event) => {
    if (!event.ctrlKey) return;
    event.preventDefault();
    setZoom(container, getZoom(container) * Math.exp(-event.deltaY / 100));
  };
}

export function PdfView({
  uri,
  backgroundColor,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);

  function reportPage(container: HTMLElement): void {
    onPageChange?.(getVisiblePageNumber(container), container.childElementCount);
  }

  const showPages = useEffectEvent((canvases: HTMLCanvasElement[]) => {
    const container = containerRef.current;
    if (!container) return;
    container.replaceChildren(...canvases);
    reportPage(container);
  });
  const reportError = useEffectEvent(onError);

  useEffect(() => attachZoomGestures(containerRef.current), []);

  useEffect(() => {
    let isCurrent = true;
    import('./renderPdf')
      .then(({ renderPdf }) => renderPdf(uri))
      .then(
        (canvases) => isCurrent && showPages(canvases),
        () => isCurrent && reportError(),
      );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return (
    <div
      ref={containerRef}
      role="document"
      aria-label="PDF"
      tabIndex={0}
      className="pdf-view"
      style={{ backgroundColor }}
      onScroll={(event) => reportPage(event.currentTarget)}
    />
  );
}
