/** The client SDK and the Admin SDK each have a `Timestamp` class of their own. */
function isTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof (value as { toMillis?: unknown } | null)?.toMillis === 'function';
}

/** Converts a document's `fields` to a JSON-serializable record, with top-level timestamps in whole milliseconds. */
export function toRecord<Doc>(id: string, fields: Record<string, unknown> = {}): Doc {
  const entries = Object.entries(fields).map(([name, value]) => [
    name,
    isTimestamp(value) ? Math.floor(value.toMillis()) : value,
  ]);
  return { ...Object.fromEntries(entries), id } as Doc;
}
