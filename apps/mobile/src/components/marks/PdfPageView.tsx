import type { ReactNode } from 'react';
import { SheetCanvas } from './SheetCanvas';

interface PdfPageViewProps {
  storageKey: string;
  /** 1-based. */
  page: number;
  onPageChange: (page: number) => void;
}

/** A read-only PDF viewer with page and zoom controls. It fills its parent. */
export function PdfPageView({ storageKey, page, onPageChange }: PdfPageViewProps): ReactNode {
  return <SheetCanvas file={{ kind: 'pdf', storageKey }} page={page} onPageChange={onPageChange} />;
}
