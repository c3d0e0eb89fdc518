import { useEffect } from 'react';
import { createCatalogSource } from '../../services/instructions/instructions.api';
import { expireCachedRecords, loadBundles, refreshSites, saveBundle } from '../../store/offline/bundles';
import { selectBundle } from '../../store/offline/bundles.slice';
import { selectConnection } from '../../store/offline/offline.slice';
import { useLive } from '../useLive';
import { useMember } from '../useMember';
import { useAppDispatch, useAppSelector } from '../useStore';

const RETRY_DELAY_MS = 60_000;
/** Expiry reads every cached record, so it is kept out of start-up. */
const EXPIRY_DELAY_MS = 120_000;

/** Keeps the published instructions and the saved sites up to date on the device. */
export function usePrefetch(): void {
  const dispatch = useAppDispatch();
  const member = useMember();
  const isOnline = useAppSelector(selectConnection) === 'online';
  const hasFailed = useAppSelector((state) => Boolean(selectBundle(state, null)?.error));
  const catalog = useLive(createCatalogSource(member));
  const confirmedCatalog = catalog.savedAt === undefined ? catalog.data : undefined;

  useEffect(() => {
    dispatch(loadBundles()).catch(console.warn);
    const timer = setTimeout(() => dispatch(expireCachedRecords()).catch(console.warn), EXPIRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, member.id]);

  useEffect(() => {
    if (isOnline) dispatch(refreshSites()).catch(console.warn);
  }, [dispatch, isOnline]);

  useEffect(() => {
    if (isOnline && confirmedCatalog) dispatch(saveBundle(null)).catch(console.warn);
  }, [confirmedCatalog, dispatch, isOnline]);

  useEffect(() => {
    if (!isOnline || !hasFailed) return;
    const timer = setInterval(() => dispatch(saveBundle(null)).catch(console.warn), RETRY_DELAY_MS);
    return () => clearInterval(timer);
  }, [dispatch, hasFailed, isOnline]);
}
