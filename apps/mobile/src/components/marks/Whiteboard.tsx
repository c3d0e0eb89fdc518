import {
  BLANK_SHEET,
  findUndoTarget,
  getSheetDrawings,
  isBoardFile,
  type BoardItem,
  type BoardSheet,
  type MarkColor,
  type Point,
  type StrokeRecorder,
  type Viewport,
} from '@nearhand/shared/marks';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLatest } from '../../hooks/marks/useLatest';
import { useToolSelection, type Tool } from '../../hooks/marks/useToolSelection';
import { makeStyles, spacing } from '../../theme';
import { Row } from '../common/Row';
import { BoardSheetView } from './BoardSheetView';
import { ClearMarksSheet } from './ClearMarksSheet';
import { DrawingToolbar } from './DrawingToolbar';
import { SheetTabs } from './SheetTabs';

const LOCAL_TOOLS: Tool[] = ['freehand', 'arrow', 'circle', 'text', 'pan'];
const SHARED_TOOLS: Tool[] = [...LOCAL_TOOLS, 'pointer'];

/** The board renders on every finished stroke. */
const MemoizedToolbar = memo(DrawingToolbar);

interface BoardEditing {
  /** The caller renders this recorder's `TextMarkSheet`. */
  recorder: StrokeRecorder;
  /** Undo and clear apply only to own items. */
  isOwnItem: (item: BoardItem) => boolean;
  onRemoveItems: (items: BoardItem[]) => void;
  /** Enables the pointer tool. */
  onPointerMove?: (point: Point | null, color: MarkColor) => void;
}

interface WhiteboardProps {
  items: readonly BoardItem[];
  sheet: BoardSheet;
  onSheetChange: (sheet: BoardSheet) => void;
  /** Omit for a read-only board. */
  editing?: BoardEditing;
  /** Buttons after the sheet tabs. */
  actions?: ReactNode;
  renderOverlay?: (viewport: Viewport) => ReactNode;
}

/** The board of a call, an instruction step or a run: sheet tabs, canvas and tools. It fills its parent. */
export function Whiteboard({
  items,
  sheet,
  onSheetChange,
  editing,
  actions,
  renderOverlay,
}: WhiteboardProps): ReactNode {
  const styles = useStyles();
  const selection = useToolSelection('freehand');
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const { tool, color } = selection;
  const hasHeader = actions !== undefined || items.some(isBoardFile);
  const undoTarget = editing && findUndoTarget(items, sheet, editing.isOwnItem);

  const undoRef = useLatest(() => {
    if (!undoTarget) return;
    if (isBoardFile(undoTarget)) onSheetChange(BLANK_SHEET);
    editing.onRemoveItems([undoTarget]);
  });
  const handleUndo = useCallback(() => undoRef.current(), [undoRef]);
  const handleClear = useCallback(() => setIsConfirmingClear(true), []);

  return (
    <View testID="whiteboard" style={styles.board}>
      {hasHeader && (
        <Row gap="xs" style={styles.header}>
          <SheetTabs items={items} sheet={sheet} onSheetChange={onSheetChange} />
          {actions}
        </Row>
      )}
      <BoardSheetView
        items={items}
        sheet={sheet}
        onSheetChange={onSheetChange}
        input={
          editing && {
            tool,
            color,
            recorder: editing.recorder,
            onPointerMove: (point) => editing.onPointerMove?.(point, color),
          }
        }
        renderOverlay={renderOverlay}
      />
      {editing && (
        <View style={styles.footer}>
          <MemoizedToolbar
            tools={editing.onPointerMove ? SHARED_TOOLS : LOCAL_TOOLS}
            selection={selection}
            onUndo={undoTarget && handleUndo}
            onClear={undoTarget && !isBoardFile(undoTarget) ? handleClear : undefined}
          />
          <ClearMarksSheet
            visible={isConfirmingClear}
            onConfirm={() => editing.onRemoveItems(getSheetDrawings(items, sheet).filter(editing.isOwnItem))}
            onClose={() => setIsConfirmingClear(false)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  board: { flex: 1, backgroundColor: colors.stage.background },
  header: { paddingVertical: spacing.xs, paddingEnd: spacing.xs },
  footer: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
}));
