/** A phone suspends a background app whatever it does. Push reaches it there. */
export function stayReachable(): () => void {
  return () => undefined;
}
