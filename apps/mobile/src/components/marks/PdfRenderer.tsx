import type { PdfCommand, PdfErrorReason, PdfReport, RenderedPdfPage } from '@nearhand/shared/marks';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { PDF_RENDERER_PAGE } from '../../services/marks/embedded-assets';
import { openPdfFile } from '../../services/marks/page-files';
import type { PdfFile } from '../../services/marks/page-files.types';
import { EmbeddedPage } from '../common/EmbeddedPage';
import type { EmbeddedPageHandle } from '../common/EmbeddedPage.types';

interface PdfRendererProps {
  /** Must not change while mounted: use it as the `key`. */
  uri: string;
  page: number;
  /** The length of the rendered image's longer side, in pixels. */
  maxSide: number;
  onOpen: (pageCount: number) => void;
  onRender: (page: RenderedPdfPage) => void;
  onError: (reason: PdfErrorReason) => void;
}

/** Rasterises PDF pages with the bundled pdf.js in an invisible embedded page. */
export function PdfRenderer({ uri, page, maxSide, onOpen, onRender, onError }: PdfRendererProps): ReactNode {
  const renderer = useRef<EmbeddedPageHandle<PdfCommand>>(null);
  const [file, setFile] = useState<PdfFile | null>(null);
  const [phase, setPhase] = useState<'loading' | 'ready' | 'opened'>('loading');
  const handleOpenError = useEffectEvent(() => onError('unreadable'));

  useEffect(() => {
    const opening = openPdfFile(uri).catch(() => {
      handleOpenError();
      return null;
    });
    void opening.then(setFile);
    return () => void opening.then((openedFile) => openedFile?.close?.());
  }, [uri]);
  useEffect(() => {
    if (file && phase === 'ready') renderer.current?.postMessage({ type: 'open', source: file.source });
  }, [file, phase]);
  useEffect(() => {
    if (phase === 'opened') renderer.current?.postMessage({ type: 'render', page, maxSide });
  }, [phase, page, maxSide]);

  function sendRange(begin: number, end: number): void {
    try {
      renderer.current?.postMessage({ type: 'range', begin, base64: file?.readRange?.(begin, end) ?? '' });
    } catch {
      onError('unreadable');
    }
  }

  function handleReport(report: PdfReport): void {
    switch (report.type) {
      case 'ready':
        return setPhase('ready');
      case 'request-range':
        return sendRange(report.begin, report.end);
      case 'opened':
        setPhase('opened');
        return onOpen(report.pageCount);
      case 'rendered':
        return onRender(report);
      case 'error':
        return onError(report.reason);
    }
  }

  return (
    <EmbeddedPage
      ref={renderer}
      page={PDF_RENDERER_PAGE}
      title="PDF"
      onMessage={handleReport}
      onError={() => onError('unreadable')}
    />
  );
}
