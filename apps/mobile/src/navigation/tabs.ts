export const TABS = [
  { name: 'Assets', path: 'assets', icon: 'engine-outline' },
  { name: 'Calls', path: 'calls', icon: 'video-outline' },
  { name: 'Instructions', path: 'instructions', icon: 'clipboard-list-outline' },
  { name: 'Knowledge', path: 'knowledge', icon: 'book-open-variant' },
  { name: 'Messages', path: 'messages', icon: 'message-outline' },
] as const;

export type TabName = (typeof TABS)[number]['name'];
export type TabParams = Record<TabName, undefined>;

export function isTab(name: string): name is TabName {
  return TABS.some((tab) => tab.name === name);
}
