import type { PropsWithChildren, ReactNode } from 'react';

export function HandsFreeProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
