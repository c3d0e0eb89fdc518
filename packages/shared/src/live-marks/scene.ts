import {
  getAnchorPoint,
  IDENTITY,
  isInsideImage,
  transformShape,
  type Annotation,
  type FrameCapture,
  type Mark,
  type Poses,
} from '../marks';

/** What to render over a participant's video at one instant. */
export interface Scene {
  /** Annotations whose position is verified against their reference frame. */
  confirmed: readonly Mark[];
  /** Unfinished strokes, and annotations whose reference frame is still in transit. */
  provisional: readonly Mark[];
  /** Annotations that are out of view or that the tracker cannot locate with confidence. */
  hidden: readonly Annotation[];
  isFrozen: boolean;
  /** Null on live video, and until the frozen frame has arrived. */
  frozenFrame: FrameCapture | null;
}

export const EMPTY_SCENE: Scene = {
  confirmed: [],
  provisional: [],
  hidden: [],
  isFrozen: false,
  frozenFrame: null,
};

interface SceneInput {
  annotations: readonly Annotation[];
  drafts: readonly Mark[];
  /** An annotation without a pose is hidden. A draft without one is drawn untransformed. */
  poses: Poses;
  provisionalIds: ReadonlySet<string>;
}

export function positionMarks({
  annotations,
  drafts,
  poses,
  provisionalIds,
}: SceneInput): Pick<Scene, 'confirmed' | 'provisional' | 'hidden'> {
  const confirmed: Mark[] = [];
  const provisional: Mark[] = [];
  const hidden: Annotation[] = [];
  const draftsById = new Map(drafts.map((draft) => [draft.id, draft]));
  for (const annotation of annotations) {
    const { id } = annotation;
    draftsById.delete(id);
    const pose = poses[id];
    const shape = pose && transformShape(annotation, pose);
    if (!shape || !isInsideImage(getAnchorPoint(shape))) hidden.push(annotation);
    else if (provisionalIds.has(id)) provisional.push({ id, shape });
    else confirmed.push({ id, shape });
  }
  for (const { id, shape } of draftsById.values()) {
    provisional.push({ id, shape: transformShape(shape, poses[id] ?? IDENTITY) });
  }
  return { confirmed, provisional, hidden };
}
