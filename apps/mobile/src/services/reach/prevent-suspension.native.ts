/** No-op: the OS always suspends a background app, which then receives calls by push. */
export function preventSuspension(): () => void {
  return () => undefined;
}
