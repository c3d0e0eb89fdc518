import { createAudioPlayer } from 'expo-audio';

/** Plays `soundAsset` until the returned function is called. */
export function playLoopedSound(soundAsset: number): () => void {
  // By default iOS deactivates the audio session on pause, which would interrupt the call's audio.
  const player = createAudioPlayer(soundAsset, { keepAudioSessionActive: true });
  player.loop = true;
  player.play();
  return () => {
    player.pause();
    player.release();
  };
}
