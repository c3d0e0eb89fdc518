import type { ReactNode } from 'react';

export function SyncButton(_props: { color?: string }): ReactNode {
  return null;
}
