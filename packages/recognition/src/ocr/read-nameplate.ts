import type { PlateReading } from '@nearhand/shared/assets';
import { nameplateOf } from './nameplate';
import { recogniseText } from './recognise-text';

/** A plate's lettering is large, so a small picture finds it, in a third of the time. */
const PLATE_DETAIL = 960;

export async function readNameplate(photo: Uint8Array): Promise<PlateReading> {
  return nameplateOf((await recogniseText(photo, PLATE_DETAIL)).lines);
}
