import {
  BLANK_SHEET,
  createBoardDrawing,
  getAnchorPoint,
  MARKS_FORMAT_VERSION,
  type Annotation,
  type CallRecord,
  type FrameCapture,
  type Shape,
} from '@nearhand/shared/marks';
import type { Call } from '@nearhand/shared/reach';
import sharp from 'sharp';
import { renderEquipmentScene } from '../harness/equipment-scene';
import type { Plant } from './plant';

const FRAME_SHAPES: Shape[] = [
  { kind: 'arrow', color: 'red', points: [0.62, 0.76, 0.545, 0.56], text: null },
  { kind: 'text', color: 'red', points: [0.64, 0.82], text: 'Grease here' },
  { kind: 'circle', color: 'amber', points: [0.3, 0.276, 0.36, 0.276], text: null },
];

const BOARD_SHAPES: Shape[] = [
  { kind: 'circle', color: 'blue', points: [0.45, 0.55, 0.7, 0.55], text: null },
  { kind: 'circle', color: 'blue', points: [0.45, 0.55, 0.57, 0.55], text: null },
  { kind: 'arrow', color: 'red', points: [0.72, 0.22, 0.57, 0.41], text: null },
  { kind: 'text', color: 'red', points: [0.72, 0.16], text: 'Fill one third only' },
];

/** Adds the expert's annotations and whiteboard sketch to the demo plant's answered call. */
export async function seedMarks({ db, orgId, people }: Plant): Promise<void> {
  const { docs } = await db.collection('calls').where('orgId', '==', orgId).get();
  const call = docs.map((document) => document.data() as Call).find(({ state }) => state === 'ended');
  if (!call) throw new Error(`seedMarks requires an ended call in organisation ${orgId}`);
  const createRecord = (prefix: string, index: number): CallRecord => ({
    formatVersion: MARKS_FORMAT_VERSION,
    id: `${call.id}-${prefix}-${index}`,
    orgId,
    callId: call.id,
    authorId: people.expert.id,
    createdAt: (call.answeredAt ?? 0) + index,
  });

  const { data, info } = await sharp(await renderEquipmentScene())
    .jpeg()
    .toBuffer({ resolveWithObject: true });
  const subjectId = people.technician.id;
  const frame: FrameCapture = {
    ...createRecord('frame', 0),
    subjectId,
    width: info.width,
    height: info.height,
    jpegBase64: data.toString('base64'),
  };
  const batch = db.batch().set(db.doc(`frameCaptures/${frame.id}`), frame);
  for (const [index, shape] of FRAME_SHAPES.entries()) {
    const annotation: Annotation = {
      ...createRecord('mark', index),
      ...shape,
      subjectId,
      authorName: people.expert.name,
      frameCaptureId: frame.id,
      anchor: { ...getAnchorPoint(shape), z: 0 },
    };
    batch.set(db.doc(`annotations/${annotation.id}`), annotation);
  }
  for (const [index, shape] of BOARD_SHAPES.entries()) {
    const record = createRecord('stroke', index);
    batch.set(db.doc(`whiteboardItems/${record.id}`), {
      ...record,
      ...createBoardDrawing({ id: record.id, shape }, BLANK_SHEET, record),
    });
  }
  await batch.commit();
}
