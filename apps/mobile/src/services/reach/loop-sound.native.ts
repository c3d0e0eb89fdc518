import { createAudioPlayer } from 'expo-audio';

/** Plays until the returned function is called. */
export function loopSound(sound: number): () => void {
  // Otherwise iOS would close the audio session as the ring stops, just when the call needs it.
  const player = createAudioPlayer(sound, { keepAudioSessionActive: true });
  player.loop = true;
  player.play();
  return () => {
    player.pause();
    player.release();
  };
}
