export function useTabBadges(): { Calls: number; Messages: number } {
  return { Calls: 0, Messages: 0 };
}
