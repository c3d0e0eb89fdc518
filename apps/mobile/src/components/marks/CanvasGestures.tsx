import { isInsideImage, toImagePoint, type Point, type Viewport } from '@nearhand/shared/marks';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView, State } from 'react-native-gesture-handler';
import type { CanvasInput } from './canvas-input.types';

interface CanvasGesturesProps {
  viewport: Viewport;
  /** Without `input`, one pointer pans. */
  input?: CanvasInput;
  onPan?: (delta: Point) => void;
  onZoom?: (factor: number, focus: Point) => void;
}

/** One pointer uses the selected tool; two pointers pan and zoom. */
export function CanvasGestures({ viewport, input, onPan, onZoom }: CanvasGesturesProps): ReactNode {
  const tool = input?.tool ?? 'pan';

  function handlePointerDown(viewPoint: Point): void {
    if (!input || tool === 'pan') return;
    const point = toImagePoint(viewport, viewPoint);
    if (tool === 'pointer') input.onPointerMove?.(point);
    else if (isInsideImage(point))
      input.recorder.beginStroke(tool, input.color, point, viewport.panZoom.zoom);
  }

  function handlePointerMove(viewPoint: Point): void {
    const { x, y } = toImagePoint(viewport, viewPoint);
    const point = { x: Math.max(0, Math.min(1, x)), y: Math.max(0, Math.min(1, y)) };
    if (tool === 'pointer') input?.onPointerMove?.(point);
    else input?.recorder.extendStroke(point);
  }

  const drag = Gesture.Pan()
    .withTestId('canvas-drag')
    .runOnJS(true)
    .minDistance(0)
    .averageTouches(true)
    .onBegin(handlePointerDown)
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches > 1) input?.recorder.cancelStroke();
    })
    .onChange((event) => {
      if (tool === 'pan' || event.numberOfPointers > 1) onPan?.({ x: event.changeX, y: event.changeY });
      else handlePointerMove(event);
    })
    // A tap never activates the pan and finalises as FAILED, so only CANCELLED discards the stroke.
    .onFinalize(({ state }) => {
      if (state === State.CANCELLED) input?.recorder.cancelStroke();
      else input?.recorder.endStroke();
    });

  const pinch = Gesture.Pinch()
    .withTestId('canvas-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => onZoom?.(scaleChange, { x: focalX, y: focalY }));

  const hover = Gesture.Hover()
    .runOnJS(true)
    .enabled(tool === 'pointer')
    .onUpdate(handlePointerMove)
    .onEnd(() => input?.onPointerMove?.(null));

  const wheelProps = Platform.select({
    web: { onWheel: ({ deltaX, deltaY }: WheelEvent) => onPan?.({ x: -deltaX, y: -deltaY }) },
  });

  return (
    // An Android modal is outside the app's root view, so each canvas has its own gesture root.
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={Gesture.Simultaneous(drag, pinch, hover)}>
        <View testID="canvas-input" collapsable={false} {...wheelProps} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
