/** Browsers put idle background tabs to sleep, but spare one that holds a lock. Returns the release. */
export function stayReachable(): () => void {
  let release = (): void => undefined;
  const held = new Promise<void>((resolve) => (release = resolve));
  // Locks exist only on secure origins.
  void navigator.locks?.request('nearhand.reachable', { mode: 'shared' }, () => held);
  return release;
}
