// Reads and writes a back-off language model in OpenFst's `ngram` format (fst/extensions/ngram/ngram-fst.h).

/** One word history. Costs are negative natural logarithms of probabilities. */
export interface NgramState {
  /** The most recent word of the history: `SENTENCE_START_ID` at the start of a sentence, null for no history. */
  lastWordId: number | null;
  historyLength: number;
  /** The words that have a probability of their own after this history, in ascending order. */
  wordIds: Int32Array;
  costs: Float32Array;
  backoffCost: number;
}

export interface NgramFst {
  wordIds: ReadonlyMap<string, number>;
  /** The first state has no history and holds the unigrams. */
  states: NgramState[];
  /** Serialises the model with `states`, which must have the same histories in the same order. */
  serialize(states: readonly NgramState[]): Buffer;
}

export const SENTENCE_START_ID = 0;

const FILE_SIGNATURE = Buffer.from(
  '\xd6\xfd\xb2\x7e\x05\0\0\0ngram\x08\0\0\0standard\x04\0\0\0\x03\0\0\0',
  'latin1',
);
/** The properties, start state, state count and arc count that follow the signature. */
const HEADER_FIELD_BYTES = 32;

class ByteReader {
  offset = 0;

  constructor(private readonly bytes: Buffer) {}

  readBytes(length: number): Buffer {
    this.offset += length;
    return this.bytes.subarray(this.offset - length, this.offset);
  }

  readUint64(): number {
    return Number(this.readBytes(8).readBigUInt64LE());
  }

  readString(): string {
    return this.readBytes(this.readBytes(4).readInt32LE()).toString();
  }

  /** Copies `count` 32-bit values, because a typed array needs an aligned buffer. */
  readArrayBuffer(count: number): ArrayBuffer {
    return new Uint8Array(this.readBytes(4 * count)).buffer;
  }
}

function countBitmapBytes(bitCount: number): number {
  return 8 * Math.ceil(bitCount / 64);
}

/** Decodes `count` numbers from `bitmap`, each written as that many 1 bits and a 0 bit. */
function decodeUnary(bitmap: Buffer, count: number): number[] {
  let bitIndex = 0;
  return Array.from({ length: count }, () => {
    const startIndex = bitIndex;
    while ((bitmap[bitIndex >> 3] ?? 0) & (1 << (bitIndex & 7))) bitIndex++;
    return bitIndex++ - startIndex;
  });
}

function encodeUnary(values: readonly number[]): Buffer {
  const bitmap = Buffer.alloc(countBitmapBytes(values.reduce((sum, value) => sum + value + 1, 0)));
  let bitIndex = 0;
  for (const value of values) {
    for (const endIndex = bitIndex + value; bitIndex < endIndex; bitIndex++) {
      bitmap[bitIndex >> 3] = (bitmap[bitIndex >> 3] ?? 0) | (1 << (bitIndex & 7));
    }
    bitIndex++;
  }
  return bitmap;
}

function readSymbolTable(reader: ByteReader): Map<string, number> {
  // The magic number, the table's name and its next free id.
  reader.readBytes(4);
  reader.readString();
  reader.readUint64();
  return new Map(
    Array.from({ length: reader.readUint64() }, () => [reader.readString(), reader.readUint64()]),
  );
}

/** `childCounts` lists the history tree breadth first. Each level adds one earlier word to its parent's history. */
function listHistories(
  childCounts: readonly number[],
  addedWordIds: Int32Array,
): Pick<NgramState, 'lastWordId' | 'historyLength'>[] {
  const histories: Pick<NgramState, 'lastWordId' | 'historyLength'>[] = [
    { lastWordId: null, historyLength: 0 },
  ];
  for (const [index, parent] of histories.entries()) {
    for (let child = 0; child < (childCounts[index] ?? 0); child++) {
      const lastWordId = parent.lastWordId ?? addedWordIds[histories.length] ?? null;
      histories.push({ lastWordId, historyLength: parent.historyLength + 1 });
    }
  }
  return histories;
}

function toBytes({ buffer, byteOffset, byteLength }: ArrayBufferView): Uint8Array {
  return new Uint8Array(buffer, byteOffset, byteLength);
}

export function parseNgramFst(bytes: Buffer): NgramFst {
  const reader = new ByteReader(bytes);
  if (!reader.readBytes(FILE_SIGNATURE.length).equals(FILE_SIGNATURE)) {
    throw new Error('bytes must hold a version 4 ngram FST with input and output symbol tables');
  }
  reader.readBytes(HEADER_FIELD_BYTES);
  const wordIds = readSymbolTable(reader);
  // The output symbols equal the input symbols.
  readSymbolTable(reader);
  const header = bytes.subarray(0, reader.offset);

  const [stateCount, arcCount, finalCount] = [reader.readUint64(), reader.readUint64(), reader.readUint64()];
  const treeBitmap = reader.readBytes(countBitmapBytes(2 * stateCount + 1));
  const arcBitmap = reader.readBytes(countBitmapBytes(arcCount + stateCount + 1));
  const finalBitmap = reader.readBytes(countBitmapBytes(stateCount));
  const addedWordIds = new Int32Array(reader.readArrayBuffer(stateCount + 1));
  const arcWordIds = new Int32Array(reader.readArrayBuffer(arcCount));
  const backoffCosts = new Float32Array(reader.readArrayBuffer(stateCount + 1));
  const finalCosts = reader.readBytes(4 * finalCount);
  const arcCosts = new Float32Array(reader.readArrayBuffer(arcCount + 1));

  // Both bitmaps begin with an entry that belongs to no state.
  const childCounts = decodeUnary(treeBitmap, stateCount + 1).slice(1);
  const arcCounts = decodeUnary(arcBitmap, stateCount + 1).slice(1);
  let arcEnd = 0;
  const states = listHistories(childCounts, addedWordIds).map(({ lastWordId, historyLength }, index) => {
    const arcStart = arcEnd;
    arcEnd += arcCounts[index] ?? 0;
    return {
      lastWordId,
      historyLength,
      wordIds: arcWordIds.subarray(arcStart, arcEnd),
      costs: arcCosts.subarray(arcStart, arcEnd),
      backoffCost: backoffCosts[index] ?? 0,
    };
  });

  function serialize(newStates: readonly NgramState[]): Buffer {
    const newArcCounts = newStates.map((state) => state.wordIds.length);
    const newArcCount = newArcCounts.reduce((sum, count) => sum + count, 0);
    const newWordIds = new Int32Array(newArcCount);
    const newCosts = new Float32Array(newArcCount + 1);
    let offset = 0;
    for (const state of newStates) {
      newWordIds.set(state.wordIds, offset);
      newCosts.set(state.costs, offset);
      offset += state.wordIds.length;
    }
    const sections = [
      header,
      BigUint64Array.from([stateCount, newArcCount, finalCount], BigInt),
      treeBitmap,
      encodeUnary([0, ...newArcCounts]),
      finalBitmap,
      addedWordIds,
      newWordIds,
      backoffCosts.map((cost, index) => newStates[index]?.backoffCost ?? cost),
      finalCosts,
      newCosts,
    ];
    return Buffer.concat(sections.map(toBytes));
  }

  return { wordIds, states, serialize };
}
