import { selectIsOnline } from '../../store/offline/offline.slice';
import { useAppSelector } from '../useStore';

/** `online` is false once the server stops responding, even if the device reports a network. */
export function useConnection(): { online: boolean } {
  return { online: useAppSelector(selectIsOnline) };
}
