import { strFromU8 } from 'fflate';
import { z } from 'zod';
import { AppError } from '../core';

const GLB_MAGIC = 0x46546c67;
const JSON_CHUNK = 0x4e4f534a;
const JSON_START = 20;
const SPACE = 0x20;

const resources = z.array(z.object({ uri: z.string().optional() })).default([]);
const gltfSchema = z.object({
  asset: z.object({ version: z.string().startsWith('2.') }),
  meshes: z.array(z.unknown()).min(1),
  buffers: resources,
  images: resources,
});

function checkScene(json: Uint8Array): void {
  let scene: z.infer<typeof gltfSchema>;
  try {
    scene = gltfSchema.parse(JSON.parse(strFromU8(json)));
  } catch (cause) {
    throw new AppError('invalid-argument', 'assets.model.broken', {}, { cause });
  }
  // Such a model would come up incomplete, and would have every viewer call the address that it names.
  if ([...scene.buffers, ...scene.images].some(({ uri }) => uri !== undefined && !uri.startsWith('data:'))) {
    throw new AppError('invalid-argument', 'assets.model.notWhole');
  }
}

function wrapAsGlb(json: Uint8Array): Uint8Array {
  const jsonLength = Math.ceil(json.length / 4) * 4;
  const glb = new Uint8Array(JSON_START + jsonLength).fill(SPACE);
  const header = new DataView(glb.buffer);
  [GLB_MAGIC, 2, glb.length, jsonLength, JSON_CHUNK].forEach((word, index) => header.setUint32(index * 4, word, true));
  glb.set(json, JSON_START);
  return glb;
}

/** A whole glTF 2 model, in either form, as one GLB file. Throws an `AppError` that says what is wrong with any other. */
export function toGlb(bytes: Uint8Array): Uint8Array {
  const header = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bytes.length > JSON_START && header.getUint32(0, true) === GLB_MAGIC) {
    if (header.getUint32(8, true) > bytes.length) throw new AppError('invalid-argument', 'assets.model.broken');
    checkScene(bytes.subarray(JSON_START, JSON_START + header.getUint32(12, true)));
    return bytes;
  }
  const hasByteOrderMark = bytes[0] === 0xef;
  const json = bytes.subarray(hasByteOrderMark ? 3 : 0);
  checkScene(json);
  return wrapAsGlb(json);
}
