export type PlaybackSource = 'narration' | 'call';

/** Covers output buffering and reverberation after playback is reported to have ended. */
export const ECHO_TAIL_MS = 200;
/** Longer than the longest utterance plus the time to decode it. */
const HISTORY_DURATION_MS = 60_000;

export interface TimeRange {
  startedAt: number;
  endedAt: number;
}

export interface EchoGate {
  setPlaying(source: PlaybackSource, isPlaying: boolean, now: number): void;
  /** True if the loudspeaker played speech during `utterance`, which may therefore be an echo of it. */
  overlapsPlayback(utterance: TimeRange): boolean;
}

export function createEchoGate(): EchoGate {
  const startTimes = new Map<PlaybackSource, number>();
  let history: TimeRange[] = [];

  return {
    setPlaying(source, isPlaying, now) {
      const startedAt = startTimes.get(source);
      if (isPlaying) {
        startTimes.set(source, startedAt ?? now);
      } else if (startedAt !== undefined) {
        startTimes.delete(source);
        history = history.filter(({ endedAt }) => now - endedAt < HISTORY_DURATION_MS);
        history.push({ startedAt, endedAt: now + ECHO_TAIL_MS });
      }
    },
    overlapsPlayback(utterance) {
      const ongoing = [...startTimes.values()].map((startedAt) => ({ startedAt, endedAt: Infinity }));
      return [...history, ...ongoing].some(
        ({ startedAt, endedAt }) => startedAt <= utterance.endedAt && utterance.startedAt < endedAt,
      );
    },
  };
}
