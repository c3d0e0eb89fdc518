import { AppError } from '../core';

/** Reads `length` bytes at `offset`, or fewer at the end of the file. */
export type RangeReader = (offset: number, length: number) => Promise<Uint8Array>;

/** Bytes to overwrite in place. The file length is unchanged, so its internal offsets stay valid. */
export interface BytePatch {
  offset: number;
  bytes: Uint8Array;
}

const MAX_ELEMENT_COUNT = 100_000;
const MAX_METADATA_BYTES = 16 * 1024 * 1024;

/** Android writes the location in `udta`, iOS in `meta`, and editors write XMP in `uuid`. Playback needs none. */
const METADATA_BOX_TYPES = ['udta', 'meta', 'uuid'];
/** The box to descend into, indexed by depth. */
const CONTAINER_BOX_TYPES = ['moov', 'trak'];

const EBML_IDS = {
  header: 0x1a45dfa3,
  segment: 0x18538067,
  cluster: 0x1f43b675,
  tags: 0x1254c367,
  void: 0xec,
};
/** A one-byte id plus a four-byte size. */
const VOID_HEADER_LENGTH = 5;
const FOUR_BYTE_SIZE_MARKER = 0x10000000;

function createUnreadableVideoError(): AppError {
  return new AppError('invalid-argument', 'offline.errors.unreadableVideo');
}

function readBigEndian(bytes: Uint8Array): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

function allocatePatchBytes(length: number): Uint8Array {
  if (length > MAX_METADATA_BYTES) throw createUnreadableVideoError();
  return new Uint8Array(length);
}

async function findMp4Patches(
  readRange: RangeReader,
  start: number,
  end: number,
  depth: number,
): Promise<BytePatch[]> {
  const patches: BytePatch[] = [];
  let hasContainer = false;
  for (let offset = start, boxCount = 0; offset + 8 <= end; boxCount += 1) {
    if (boxCount > MAX_ELEMENT_COUNT) throw createUnreadableVideoError();
    const header = await readRange(offset, 16);
    const type = String.fromCharCode(...header.subarray(4, 8));
    // A size field of 1 means that a 64-bit size follows; 0 means that the box extends to `end`.
    const sizeField = readBigEndian(header.subarray(0, 4));
    const headerLength = sizeField === 1 ? 16 : 8;
    const size = sizeField === 1 ? readBigEndian(header.subarray(8, 16)) : sizeField || end - offset;
    if (size < headerLength || offset + size > end) {
      // Some phones append a vendor trailer after a complete movie.
      if (depth === 0 && hasContainer && type !== 'mdat') break;
      throw createUnreadableVideoError();
    }

    if (METADATA_BOX_TYPES.includes(type)) {
      const bytes = allocatePatchBytes(size);
      bytes.set(header.subarray(0, headerLength));
      bytes.set(new TextEncoder().encode('free'), 4);
      patches.push({ offset, bytes });
    } else if (type === CONTAINER_BOX_TYPES[depth]) {
      hasContainer = true;
      patches.push(...(await findMp4Patches(readRange, offset + headerLength, offset + size, depth + 1)));
    }
    offset += size;
  }
  if (depth === 0 && !hasContainer) throw createUnreadableVideoError();
  return patches;
}

/** An EBML variable-length integer has one byte more than `firstByte` has leading zero bits. */
function getVarIntLength(firstByte = 0): number {
  return Math.clz32(firstByte) - 23;
}

async function findWebmPatches(readRange: RangeReader, end: number): Promise<BytePatch[]> {
  const patches: BytePatch[] = [];
  for (let offset = 0, elementCount = 0; offset < end; elementCount += 1) {
    const header = await readRange(offset, 12);
    const idLength = getVarIntLength(header[0]);
    const sizeLength = getVarIntLength(header[idLength]);
    if (elementCount > MAX_ELEMENT_COUNT || idLength > 4 || sizeLength > 8)
      throw createUnreadableVideoError();
    const id = readBigEndian(header.subarray(0, idLength));
    const firstByteMask = 0xff >> sizeLength;
    const sizeBytes = header
      .subarray(idLength, idLength + sizeLength)
      .map((byte, index) => (index === 0 ? byte & firstByteMask : byte));

    // Only a live recorder writes clusters of unknown size, and it writes no tags after the first cluster.
    const isSizeUnknown = sizeBytes.every((byte, index) => byte === (index === 0 ? firstByteMask : 0xff));
    if (id === EBML_IDS.cluster && isSizeUnknown) break;
    const length = idLength + sizeLength + (id === EBML_IDS.segment ? 0 : readBigEndian(sizeBytes));
    if (id === EBML_IDS.tags) {
      if (offset + length > end) throw createUnreadableVideoError();
      const bytes = allocatePatchBytes(length);
      bytes[0] = EBML_IDS.void;
      new DataView(bytes.buffer).setUint32(1, FOUR_BYTE_SIZE_MARKER + length - VOID_HEADER_LENGTH);
      patches.push({ offset, bytes });
    }
    offset += length;
  }
  return patches;
}

/** Returns the patches, in file order, that erase the location metadata of an MP4, MOV or WebM file. */
export async function findLocationPatches(readRange: RangeReader, fileSize: number): Promise<BytePatch[]> {
  const isWebm = readBigEndian(await readRange(0, 4)) === EBML_IDS.header;
  return isWebm ? findWebmPatches(readRange, fileSize) : findMp4Patches(readRange, 0, fileSize, 0);
}
