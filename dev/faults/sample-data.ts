import { confirmStep, startRun, type Run } from '@nearhand/shared/instructions';
import type { Capture, LocalFile } from '@nearhand/shared/offline';
import { buildSteps } from '../seed/demo-instructions';
import { buildCapture } from '../seed/offline';

export const GAUGE_STEPS = buildSteps(
  Array.from({ length: 8 }, (_, index) => ({
    title: `Read gauge ${index + 1}`,
    input: { kind: 'number', unit: 'bar', min: null, max: null },
  })),
);

export function buildRun(id: string): Run {
  const instruction = { id: 'round', orgId: 'plant', title: 'Gauge round', version: 1 };
  return startRun({
    id,
    instruction,
    steps: GAUGE_STEPS,
    asset: null,
    technician: { id: 'owner', name: 'Demo Technician' },
    now: Date.now(),
  });
}

export function addAnswer(run: Run, value: number): Run {
  return confirmStep(
    run,
    GAUGE_STEPS,
    { value, note: null, captureIds: [], outOfRange: false, sensor: null },
    Date.now(),
  );
}

/** In the simulation a file's `uri` is its content. */
export function buildSimulatedFile(content: string): LocalFile {
  return { uri: content, name: 'IMG_0001.jpg', mimeType: 'image/jpeg', size: content.length };
}

export function getPhotoContent(captureId: string): string {
  return `pixels of ${captureId}`;
}

/** Returns the arguments of `Outbox.addCapture`. All photos share one file name and one `takenAt`. */
export function buildPhoto(id: string, content = getPhotoContent(id)): [Capture, LocalFile] {
  return [
    buildCapture({ id, orgId: 'plant', takerId: 'owner', size: content.length }),
    buildSimulatedFile(content),
  ];
}
