import { z } from 'zod';
import { AppError } from '../core';

const GLB_MAGIC = 0x46546c67;
const JSON_CHUNK = 0x4e4f534a;
const JSON_START = 20;
const SPACE = 0x20;
/** These need decoders that the viewer does not ship. */
const COMPRESSION_EXTENSIONS = /_(draco_mesh_compression|meshopt_compression|texture_basisu)$/;

const resourcesSchema = z.array(z.object({ uri: z.string().optional() })).default([]);
const gltfSchema = z.object({
  asset: z.object({ version: z.string().startsWith('2.') }),
  meshes: z.array(z.unknown()).min(1),
  buffers: resourcesSchema,
  images: resourcesSchema,
  extensionsUsed: z.array(z.string()).default([]),
});

function validateScene(json: Uint8Array): void {
  let scene: z.infer<typeof gltfSchema>;
  try {
    scene = gltfSchema.parse(JSON.parse(new TextDecoder().decode(json)));
  } catch (cause) {
    throw new AppError('invalid-argument', 'assets.model.broken', {}, { cause });
  }
  // An external URI would leave the model incomplete, because the viewer makes no network requests.
  if ([...scene.buffers, ...scene.images].some(({ uri }) => uri !== undefined && !uri.startsWith('data:'))) {
    throw new AppError('invalid-argument', 'assets.model.externalFiles');
  }
  if (scene.extensionsUsed.some((extension) => COMPRESSION_EXTENSIONS.test(extension))) {
    throw new AppError('invalid-argument', 'assets.model.compressed');
  }
}

function wrapAsGlb(json: Uint8Array): Uint8Array {
  const jsonLength = Math.ceil(json.length / 4) * 4;
  const glb = new Uint8Array(JSON_START + jsonLength).fill(SPACE);
  const header = new DataView(glb.buffer);
  [GLB_MAGIC, 2, glb.length, jsonLength, JSON_CHUNK].forEach((word, index) =>
    header.setUint32(index * 4, word, true),
  );
  glb.set(json, JSON_START);
  return glb;
}

/** Converts a self-contained glTF 2 file (JSON or binary) to GLB. Throws an `AppError` for any other input. */
export function toGlb(bytes: Uint8Array): Uint8Array {
  const header = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bytes.length > JSON_START && header.getUint32(0, true) === GLB_MAGIC) {
    if (header.getUint32(8, true) > bytes.length)
      throw new AppError('invalid-argument', 'assets.model.broken');
    validateScene(bytes.subarray(JSON_START, JSON_START + header.getUint32(12, true)));
    return bytes;
  }
  const hasByteOrderMark = bytes[0] === 0xef;
  const json = bytes.subarray(hasByteOrderMark ? 3 : 0);
  validateScene(json);
  return wrapAsGlb(json);
}
