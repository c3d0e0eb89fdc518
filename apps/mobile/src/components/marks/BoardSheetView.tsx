import {
  getSheetDrawings,
  isBoardFile,
  type BoardItem,
  type BoardSheet,
  type Viewport,
} from '@nearhand/shared/marks';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CanvasInput } from './canvas-input.types';
import { DraftLayer } from './DraftLayer';
import { ShapeLayer } from './ShapeLayer';
import { SheetCanvas } from './SheetCanvas';
import { CanvasPlaceholder } from './CanvasPlaceholder';

interface BoardSheetViewProps {
  items: readonly BoardItem[];
  sheet: BoardSheet;
  /** Omit for a static preview. */
  onSheetChange?: (sheet: BoardSheet) => void;
  input?: CanvasInput;
  renderOverlay?: (viewport: Viewport) => ReactNode;
}

/** One sheet of a board with its drawings. */
export function BoardSheetView({
  items,
  sheet,
  onSheetChange,
  input,
  renderOverlay,
}: BoardSheetViewProps): ReactNode {
  const shapes = useMemo(() => getSheetDrawings(items, sheet).map(({ data }) => data), [items, sheet]);
  const file = items.filter(isBoardFile).find(({ id }) => id === sheet.fileId);
  if (sheet.fileId && !file) {
    // In a call, the page turn can arrive before the file's record.
    return (
      <View style={styles.container}>
        <CanvasPlaceholder />
      </View>
    );
  }
  return (
    <SheetCanvas
      file={file ? { kind: file.kind, storageKey: file.data.storageKey } : null}
      page={sheet.page}
      onPageChange={onSheetChange && ((page) => onSheetChange({ ...sheet, page }))}
      input={input}
      renderLayers={(viewport) => (
        <>
          <ShapeLayer testID="board-marks" shapes={shapes} viewport={viewport} weight="fine" />
          {input && <DraftLayer recorder={input.recorder} viewport={viewport} weight="fine" />}
          {renderOverlay?.(viewport)}
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
