import { readPlate, tagSchema, type Asset, type PlateReading } from '@nearhand/shared/assets';
import { AppError } from '@nearhand/shared/core';
import { useCallback, useEffect, useRef, useState } from 'react';
import { lookUpTags } from '../../services/assets/tag-lookup';
import { invokeOperation } from '../../services/invoke-operation';
import { describeError } from '../../services/toast';
import { useConnection } from '../offline/useConnection';
import { useMember } from '../useMember';

export type ScanState =
  | { kind: 'idle' | 'searching' }
  | { kind: 'failed'; message: string }
  | {
      kind: 'unmatched';
      /** The scanned tag (null if the text is not a valid tag) and any nameplate fields. */
      plate: PlateReading;
      /** Near misses, or several exact matches in one photo. The user must select one. */
      candidates: Asset[];
      /** False when only the cache was searched. The asset may exist, so creation must not be offered. */
      verified: boolean;
    };

export interface ScanLookup {
  state: ScanState;
  /** For a decoded barcode or a typed tag. */
  lookUpText: (text: string) => Promise<void>;
  /** Runs OCR on the server. `takePhoto` resolves with a base64 JPEG. */
  lookUpPhoto: (takePhoto: () => Promise<string>) => Promise<void>;
  /** Returns to `idle` and discards the result of a pending lookup. */
  reset: () => void;
}

/** Resolves scanned input to an asset. `onMatch` is called only for a single exact match. */
export function useScanLookup(onMatch: (asset: Asset) => void): ScanLookup {
  const member = useMember();
  const { online } = useConnection();
  const [state, setState] = useState<ScanState>({ kind: 'idle' });
  const pendingLookup = useRef<AbortController>(null);
  useEffect(() => () => pendingLookup.current?.abort(), []);

  const reset = useCallback(() => {
    pendingLookup.current?.abort();
    setState({ kind: 'idle' });
  }, []);

  async function runLookup(readInput: () => Promise<PlateReading>): Promise<void> {
    pendingLookup.current?.abort();
    pendingLookup.current = new AbortController();
    const { signal } = pendingLookup.current;
    setState({ kind: 'searching' });
    try {
      const plate = await readInput();
      const { match, verified } = await lookUpTags(member, plate.tagCandidates, online);
      if (signal.aborted) return;
      if (match.kind === 'exact') {
        setState({ kind: 'idle' });
        onMatch(match.asset);
      } else {
        setState({ kind: 'unmatched', plate, verified, candidates: match.kind === 'choice' ? match.assets : [] });
      }
    } catch (error) {
      if (!signal.aborted) setState({ kind: 'failed', message: describeError(error) });
    }
  }

  return {
    state,
    reset,
    lookUpText: (text) => runLookup(async () => ({ tag: tagSchema.safeParse(text).data ?? null, tagCandidates: [text], fields: {} })),
    lookUpPhoto: (takePhoto) =>
      runLookup(async () => {
        if (!online) throw new AppError('unavailable', 'assets.scan.textNeedsConnection');
        return invokeOperation(readPlate, { photoBase64: await takePhoto() });
      }),
  };
}
