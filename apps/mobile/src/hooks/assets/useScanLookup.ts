import { readPlate, tagSchema, type Asset, type PlateReading } from '@nearhand/shared/assets';
import { AppError } from '@nearhand/shared/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { lookUpTags } from '../../services/assets/tag-lookup';
import { invokeOperation } from '../../services/invoke-operation';
import { describeError } from '../../services/toast';
import { useConnection } from '../offline/useConnection';
import { useMember } from '../useMember';

const OCR_TIMEOUT_MS = 60_000;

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
  /** For `ScannerView.onCode`. It ignores repeats of the same code until `reset`. */
  lookUpCode: (text: string) => void;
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
  const lastCode = useRef<string>(null);

  const reset = useCallback(() => {
    pendingLookup.current?.abort();
    lastCode.current = null;
    setState({ kind: 'idle' });
  }, []);
  // Resets on blur and unmount, so that the same code can be scanned again after navigating back.
  useFocusEffect(useCallback(() => reset, [reset]));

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
        setState({
          kind: 'unmatched',
          plate,
          verified,
          candidates: match.kind === 'choice' ? match.assets : [],
        });
      }
    } catch (error) {
      if (!signal.aborted) setState({ kind: 'failed', message: describeError(error) });
    }
  }

  function lookUpText(text: string): Promise<void> {
    return runLookup(async () => ({
      tag: tagSchema.safeParse(text).data ?? null,
      tagCandidates: [text],
      fields: {},
    }));
  }

  function lookUpCode(text: string): void {
    if (state.kind === 'searching' || text === lastCode.current) return;
    lastCode.current = text;
    void lookUpText(text);
  }

  function lookUpPhoto(takePhoto: () => Promise<string>): Promise<void> {
    // After an unknown code, a photo of a nameplate without a tag adds its fields to that code.
    const previousTag = state.kind === 'unmatched' ? state.plate.tag : null;
    return runLookup(async () => {
      if (!online) throw new AppError('unavailable', 'assets.scan.textNeedsConnection');
      const plate = await invokeOperation(readPlate, { photoBase64: await takePhoto() }, OCR_TIMEOUT_MS);
      return plate.tag === null && previousTag
        ? { ...plate, tag: previousTag, tagCandidates: [previousTag] }
        : plate;
    });
  }

  return { state, lookUpCode, lookUpText, lookUpPhoto, reset };
}
