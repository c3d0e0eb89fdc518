import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallMarks } from '../../hooks/marks/useCallMarks';
import { useObservable, useObservableSelector } from '../../hooks/marks/useObservable';
import type { Tool } from '../../hooks/marks/useToolSelection';
import { useAction } from '../../hooks/useAction';
import { DrawingToolbar } from './DrawingToolbar';

const TOOLS: Tool[] = ['arrow', 'circle', 'freehand', 'text', 'pointer'];

export function AnnotationToolbar(): ReactNode {
  const { t } = useTranslation();
  const { callMarks, annotator, toolSelection } = useCallMarks();
  const annotations = useObservable(annotator.annotations);
  const isFrozen = useObservableSelector(annotator.scene, (scene) => scene.isFrozen);
  const freeze = useAction(() => annotator.freezeVideo());
  const hasOwnAnnotation = annotations.some(({ authorId }) => authorId === callMarks.context.user.id);

  return (
    <DrawingToolbar
      tools={TOOLS}
      selection={toolSelection}
      onUndo={hasOwnAnnotation ? () => annotator.undoOwnAnnotation() : undefined}
      onClear={annotations.length > 0 ? () => callMarks.view.clearAnnotations(annotations) : undefined}
      extraAction={{
        testID: 'toggle-freeze',
        icon: isFrozen ? 'play-box-outline' : 'pause-box-outline',
        label: t(isFrozen ? 'marks.resume' : 'marks.freeze'),
        onPress: isFrozen ? () => callMarks.view.setFrozenFrame(null) : freeze.run,
      }}
    />
  );
}
