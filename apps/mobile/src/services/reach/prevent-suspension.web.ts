/** Holds a Web Lock, which exempts a background tab from freezing, until the returned function is called. */
export function preventSuspension(): () => void {
  let releaseLock = (): void => undefined;
  const released = new Promise<void>((resolve) => (releaseLock = resolve));
  // `navigator.locks` is undefined on insecure origins.
  void navigator.locks?.request('nearhand.presence', { mode: 'shared' }, () => released);
  return releaseLock;
}
