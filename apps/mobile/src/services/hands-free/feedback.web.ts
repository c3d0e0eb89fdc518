const TONE_FREQUENCY_HZ = 880;
const TONE_DURATION_SEC = 0.08;
const TONE_GAIN = 0.15;

let audioContext: AudioContext | undefined;

/** Acknowledges a voice command. */
export function playFeedback(): void {
  audioContext ??= new AudioContext();
  const oscillator = new OscillatorNode(audioContext, { frequency: TONE_FREQUENCY_HZ });
  oscillator.connect(new GainNode(audioContext, { gain: TONE_GAIN })).connect(audioContext.destination);
  oscillator.start();
  oscillator.stop(audioContext.currentTime + TONE_DURATION_SEC);
}
