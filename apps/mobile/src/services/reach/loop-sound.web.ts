import { Asset } from 'expo-asset';

/** Plays until the returned function is called. */
export function loopSound(sound: number): () => void {
  const audio = new Audio(Asset.fromModule(sound).uri);
  audio.loop = true;
  // A browser refuses sound until the page has been touched. The ring still shows.
  audio.play().catch(() => undefined);
  return () => audio.pause();
}
