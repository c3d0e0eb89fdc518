import type { BoardItem, BoardSheet } from '@nearhand/shared/marks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BoardThumbnail } from './BoardThumbnail';
import { StageModal } from './StageModal';
import { Whiteboard } from './Whiteboard';

/** A read-only board that opens full screen. Renders nothing when `value` is empty. */
export function BoardPreview({ value }: { value: readonly BoardItem[] }): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<BoardSheet | null>(null);
  return (
    <>
      <BoardThumbnail items={value} onOpen={setOpenSheet} />
      {openSheet && (
        <StageModal title={t('marks.board.title')} onClose={() => setOpenSheet(null)}>
          <Whiteboard items={value} sheet={openSheet} onSheetChange={setOpenSheet} />
        </StageModal>
      )}
    </>
  );
}
