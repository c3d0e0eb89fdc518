import type { BoardItem, BoardSheet } from '@nearhand/shared/marks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ViewerModal } from '../offline/ViewerModal';
import { BoardThumbnail } from './BoardThumbnail';
import { Whiteboard } from './Whiteboard';

/** A read-only board that opens full screen. Renders nothing when `value` is empty. */
export function BoardPreview({ value }: { value: readonly BoardItem[] }): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<BoardSheet | null>(null);
  return (
    <>
      <BoardThumbnail items={value} onOpen={setOpenSheet} />
      {openSheet && (
        <ViewerModal title={t('marks.board.title')} onClose={() => setOpenSheet(null)}>
          <Whiteboard items={value} sheet={openSheet} onSheetChange={setOpenSheet} />
        </ViewerModal>
      )}
    </>
  );
}
