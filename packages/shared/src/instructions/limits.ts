export const INSTRUCTION_LIMITS = {
  steps: 500,
  titleLength: 200,
  bodyLength: 5000,
  unitLength: 16,
  mediaPerStep: 8,
  linkLength: 2000,
  rulesPerStep: 20,
  comparisonsPerRule: 12,
  conditionLength: 500,
  /** A version is written in one transaction, which Firestore caps at 10 MiB. */
  versionBytes: 8_000_000,
  /** Steps are stored in documents of about this size, well under Firestore's 1 MiB. */
  chunkBytes: 400_000,
} as const;

export const RUN_LIMITS = {
  noteLength: 500,
  answers: 3000,
  /** A run is one Firestore document. The margin to 1 MiB fits an abort reason. */
  bytes: 950_000,
} as const;

function countTextBytes(text: string): number {
  // Nearly every key and id is ASCII, and a run is measured on every step.
  return (/^[ -~]*$/.test(text) ? text.length : new TextEncoder().encode(text).length) + 1;
}

/** The size of a value as Firestore counts it. */
export function countStoredBytes(value: unknown): number {
  if (typeof value === 'string') return countTextBytes(value);
  if (typeof value === 'number') return 8;
  if (typeof value !== 'object' || value === null) return 1;
  if (Array.isArray(value)) return value.reduce<number>((sum, item) => sum + countStoredBytes(item), 0);
  return Object.entries(value).reduce(
    (sum, [key, item]) => sum + countTextBytes(key) + countStoredBytes(item),
    32,
  );
}
