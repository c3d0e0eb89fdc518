import { toGlb } from '@nearhand/shared/asset-files';
import { assertStorable, type LocalFile } from '@nearhand/shared/offline';
import { Platform } from 'react-native';
import { createTemporaryFile, pickFile, readFileBytes } from '../offline/files';

const GLB_FILE_NAME = 'model.glb';
// Phones do not reliably map these extensions to a MIME type, and a filter would disable the files.
const PICKER_TYPES = Platform.OS === 'web' ? ['.glb', '.gltf'] : ['*/*'];

/** Picks a glTF or GLB file and returns it as a validated GLB, or null when cancelled. Rejects with an `AppError`. */
export async function pickModelFile(): Promise<LocalFile | null> {
  const file = await pickFile(PICKER_TYPES);
  if (!file) return null;
  assertStorable(GLB_FILE_NAME, file.size);
  return createTemporaryFile(toGlb(await readFileBytes(file)), GLB_FILE_NAME, 'model/gltf-binary');
}
