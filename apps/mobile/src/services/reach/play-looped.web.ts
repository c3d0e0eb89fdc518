import { Asset } from 'expo-asset';

/** Plays `soundAsset` until the returned function is called. */
export function playLoopedSound(soundAsset: number): () => void {
  const audio = new Audio(Asset.fromModule(soundAsset).uri);
  audio.loop = true;
  // The autoplay policy rejects playback before the first user gesture. The ring is still displayed.
  audio.play().catch(() => undefined);
  return () => audio.pause();
}
