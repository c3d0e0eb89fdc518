/** Resolves with null if `promise` rejects or is still pending after `timeoutMs`. */
export function resolveOrNull<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    void promise.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}
