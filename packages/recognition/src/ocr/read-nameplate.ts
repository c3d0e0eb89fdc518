import type { PlateReading } from '@nearhand/shared/assets';
import { parseNameplate } from './nameplate';
import { recogniseText } from './recognise-text';

/** Nameplate text is large, so detection can run at a lower resolution, which is faster. */
const DETECTION_MAX_SIDE = 960;

export async function readNameplate(photo: Uint8Array): Promise<PlateReading> {
  return parseNameplate((await recogniseText(photo, DETECTION_MAX_SIDE)).lines);
}
