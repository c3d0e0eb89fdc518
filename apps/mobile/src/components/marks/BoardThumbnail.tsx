import { BLANK_SHEET, listUsedSheets, type BoardItem, type BoardSheet } from '@nearhand/shared/marks';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { BoardSheetView } from './BoardSheetView';
import { CanvasThumbnail } from './CanvasThumbnail';

const THUMBNAIL_HEIGHT = 220;

interface BoardThumbnailProps {
  items: readonly BoardItem[];
  onOpen: (sheet: BoardSheet) => void;
}

/** The first used sheet of a board. Renders nothing for an empty board. */
export function BoardThumbnail({ items, onOpen }: BoardThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheets = useMemo(() => listUsedSheets(items), [items]);
  if (items.length === 0) return null;
  const firstSheet = sheets[0] ?? BLANK_SHEET;
  return (
    <>
      <CanvasThumbnail
        testID="board-preview"
        label={t('marks.board.open')}
        height={THUMBNAIL_HEIGHT}
        onPress={() => onOpen(firstSheet)}
      >
        <View style={[styles.sheet, firstSheet.fileId === null && styles.blankSheet]}>
          <BoardSheetView items={items} sheet={firstSheet} />
        </View>
      </CanvasThumbnail>
      {sheets.length > 1 && (
        <AppText variant="detail" tone="secondary">
          {t('marks.board.moreSheets', { sheetCount: sheets.length })}
        </AppText>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sheet: { flex: 1 },
  // Extends the square white sheet to the edges of the thumbnail.
  blankSheet: { backgroundColor: colors.onFill },
}));
