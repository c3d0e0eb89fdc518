import { removeSite, saveBundle } from '../../store/offline/bundles';
import { selectBundles, type BundleStatus } from '../../store/offline/bundles.slice';
import { useAppDispatch, useAppSelector } from '../useStore';

interface OfflineBundles {
  bundles: BundleStatus[];
  /** Saves or updates `site`, or the published instructions if it is null. */
  saveBundle: (site: string | null) => Promise<void>;
  removeSite: (site: string) => Promise<void>;
}

export function useOfflineBundles(): OfflineBundles {
  const dispatch = useAppDispatch();
  return {
    bundles: useAppSelector(selectBundles),
    saveBundle: (site) => dispatch(saveBundle(site)),
    removeSite: (site) => dispatch(removeSite(site)),
  };
}
