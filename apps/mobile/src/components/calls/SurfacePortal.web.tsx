import { createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';

const SurfaceContext = createContext<ReactNode>(null);

export function SurfaceProvider({ surface, children }: PropsWithChildren<{ surface: ReactNode }>): ReactNode {
  return <SurfaceContext value={surface}>{children}</SurfaceContext>;
}

/** A browser session owns its DOM element, so remounting the surface only moves that element. */
export function SurfaceHost(): ReactNode {
  return useContext(SurfaceContext);
}
