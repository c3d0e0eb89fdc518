import { getSheetKey, type Viewport } from '@nearhand/shared/marks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCallMarks } from '../../hooks/marks/useCallMarks';
import { useCallWhiteboard } from '../../hooks/marks/useCallWhiteboard';
import { useObservable, useObservableSelector } from '../../hooks/marks/useObservable';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useTheme } from '../../theme';
import { AddCallFile } from './AddCallFile';
import { PointerLayer } from './PointerLayer';
import { ShapeLayer } from './ShapeLayer';
import { StageButton } from './StageButton';
import { TextMarkSheet } from './TextMarkSheet';
import { Whiteboard } from './Whiteboard';

interface CallWhiteboardProps {
  /** The call's asset, whose documents and images can be added. */
  assetId: string | null;
}

function RemoteInputLayers({ canvasId, viewport }: { canvasId: string; viewport: Viewport }): ReactNode {
  const { input } = useCallMarks().callMarks;
  const strokes = useObservable(input.remoteStrokes).filter((stroke) => stroke.canvasId === canvasId);
  return (
    <>
      <ShapeLayer
        testID="remote-marks"
        shapes={strokes.map(({ shape }) => shape)}
        viewport={viewport}
        weight="fine"
      />
      <PointerLayer input={input} canvasId={canvasId} viewport={viewport} />
    </>
  );
}

function OpenWhiteboard({ assetId }: CallWhiteboardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingTop = useIsWideLayout() ? 0 : insets.top;
  const { board, view, input, context } = useCallMarks().callMarks;
  const items = useObservable(board.records.items);
  const sheet = useObservableSelector(view.state, (state) => state.board.sheet);
  const canvasId = getSheetKey(sheet);

  return (
    <View style={[StyleSheet.absoluteFill, { paddingTop, backgroundColor: colors.stage.background }]}>
      <Whiteboard
        items={items}
        sheet={sheet}
        onSheetChange={(nextSheet) => view.updateBoard({ sheet: nextSheet })}
        editing={{
          recorder: board.recorder,
          isOwnItem: ({ authorId }) => authorId === context.user.id,
          onRemoveItems: (removedItems) => board.records.removeOwnItems(removedItems),
          onPointerMove: (point, color) => input.sendPointer(point, color, canvasId),
        }}
        actions={
          <>
            <AddCallFile assetId={assetId} />
            <StageButton
              testID="close-whiteboard"
              icon="close"
              label={t('marks.board.close')}
              onPress={() => view.updateBoard({ isOpen: false })}
            />
          </>
        }
        renderOverlay={(viewport) => <RemoteInputLayers canvasId={canvasId} viewport={viewport} />}
      />
    </View>
  );
}

/** Covers the call's stage while any participant has the whiteboard open. */
export function CallWhiteboard({ assetId }: CallWhiteboardProps): ReactNode {
  const { board } = useCallMarks().callMarks;
  const { isOpen } = useCallWhiteboard();
  return (
    <>
      {isOpen && <OpenWhiteboard assetId={assetId} />}
      {/* Outside the board, so that typed text survives another participant closing it. */}
      <TextMarkSheet recorder={board.recorder} />
    </>
  );
}
