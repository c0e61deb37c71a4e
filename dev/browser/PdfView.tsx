import { getDocument, type PDFDocumentProxy, PDFWorker } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { PdfViewProps } from '@/adapters/PdfView';

const CANVAS_WIDTH = 780;

const worker = PDFWorker.fromPort({ port: new Worker(new URL('./pdfWorker', window.location.href)) }) as PDFWorker;

/** Draws a page, and labels it with its text for the end-to-end tests. */
async function renderPage(pdf: PDFDocumentProxy, pageNumber: number): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({ scale: CANVAS_WIDTH / page.getViewport({ scale: 1 }).width });
  const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
  await page.render({ canvasContext: canvas.getContext('2d')!, viewport }).promise;
  const { items } = await page.getTextContent();
  canvas.role = 'img';
  canvas.ariaLabel = `PDF page ${pageNumber}: ${items.map((item) => ('str' in item ? item.str : '')).join(' ')}`;
  canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 10px';
  return canvas;
}

export function PdfView({ uri, password, onPageChange, onPasswordRequired, onError }: PdfViewProps) {
  const container = useRef<HTMLDivElement>(null);
  const showPages = useEffectEvent(async (pdf: PDFDocumentProxy) => {
    container.current?.replaceChildren();
    onPageChange(1, pdf.numPages);
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      container.current?.append(await renderPage(pdf, pageNumber));
    }
  });
  const reportError = useEffectEvent((error: Error) =>
    error.name === 'PasswordException' ? onPasswordRequired() : onError(),
  );

  useEffect(() => {
    const task = getDocument({ url: uri, password, worker });
    task.promise.then((pdf) => showPages(pdf)).catch((error: Error) => task.destroyed || reportError(error));
    return () => void task.destroy();
  }, [uri, password]);

  const reportPage = ({ scrollTop, scrollHeight, clientHeight, childElementCount: pageCount }: HTMLElement) =>
    onPageChange(Math.round((scrollTop / (scrollHeight - clientHeight)) * (pageCount - 1)) + 1, pageCount);

  return (
    <div
      ref={container}
      tabIndex={0}
      onScroll={(event) => reportPage(event.currentTarget)}
      style={{ position: 'absolute', inset: 0, overflowY: 'auto' }}
    />
  );
}
