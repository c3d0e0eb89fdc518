export function useConnection(): { online: boolean } {
  return { online: true };
}
