import type { ReactNode } from 'react';

export function AlertsButton(_props: { color?: string }): ReactNode {
  return null;
}
