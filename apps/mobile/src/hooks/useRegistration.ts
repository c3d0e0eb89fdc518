import { useEffect } from 'react';

/** Keeps `callback` in `registry` while the component is mounted. */
export function useRegistration<Callback>(registry: Set<Callback>, callback: Callback): void {
  useEffect(() => {
    registry.add(callback);
    return () => void registry.delete(callback);
  }, [registry, callback]);
}
