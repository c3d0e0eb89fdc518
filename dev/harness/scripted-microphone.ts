// Runs in the page. Replaces the microphone with silence that a test plays recordings into.
import { SAMPLE_RATE } from '@nearhand/recognition/speech';

const SPEECH_AMPLITUDE_THRESHOLD = 0.02;
/** Separates consecutive recordings into distinct utterances. */
const LEADING_SILENCE_SEC = 0.3;

let callInput: MediaStreamAudioDestinationNode | undefined;
let recognizerInput: AudioNode | undefined;

/** Keeps `input` producing samples between recordings. */
function connectSilence(input: AudioNode): void {
  const silence = new ConstantSourceNode(input.context, { offset: 0 });
  silence.connect(input);
  silence.start();
}

async function connectRecording(
  input: AudioNode | undefined,
  base64Audio: string,
): Promise<{ source: AudioBufferSourceNode; buffer: AudioBuffer }> {
  if (!input) throw new Error('The app has not opened the microphone.');
  const bytes = Uint8Array.from(atob(base64Audio), (character) => character.charCodeAt(0));
  const buffer = await input.context.decodeAudioData(bytes.buffer);
  const source = new AudioBufferSourceNode(input.context, { buffer });
  source.connect(input);
  return { source, buffer };
}

function waitUntilEnded(source: AudioBufferSourceNode): Promise<Event> {
  return new Promise((resolve) => source.addEventListener('ended', resolve));
}

const { getUserMedia } = MediaDevices.prototype;
MediaDevices.prototype.getUserMedia = async function getScriptedMedia({ audio, video } = {}) {
  const stream = video ? await getUserMedia.call(this, { video }) : new MediaStream();
  if (!audio) return stream;
  callInput = new MediaStreamAudioDestinationNode(new AudioContext());
  connectSilence(callInput);
  return new MediaStream([...stream.getTracks(), ...callInput.stream.getTracks()]);
};

// Recordings play inside the recognizer's own audio context, because a stream between two contexts drops
// samples under CPU load.
const { createMediaStreamSource } = AudioContext.prototype;
AudioContext.prototype.createMediaStreamSource = function createScriptedSource(stream) {
  // Only the recognizer's context has this rate. Others, such as the call recorder's, need the real stream.
  if (this.sampleRate !== SAMPLE_RATE) return createMediaStreamSource.call(this, stream);
  recognizerInput = new GainNode(this);
  connectSilence(recognizerInput);
  return recognizerInput as MediaStreamAudioSourceNode;
};

const microphone = {
  /** Resolves with `performance.now()` at the end of the speech, once the recording has played. */
  async playToRecognizer(base64Audio: string): Promise<number> {
    const { source, buffer } = await connectRecording(recognizerInput, base64Audio);
    const startTime = performance.now() + 1000 * LEADING_SILENCE_SEC;
    source.start(source.context.currentTime + LEADING_SILENCE_SEC);
    await waitUntilEnded(source);
    const lastSpeechIndex = buffer
      .getChannelData(0)
      .findLastIndex((sample) => Math.abs(sample) > SPEECH_AMPLITUDE_THRESHOLD);
    return startTime + (1000 * lastSpeechIndex) / buffer.sampleRate;
  },

  async playToCall(base64Audio: string): Promise<void> {
    const { source } = await connectRecording(callInput, base64Audio);
    source.start();
    await waitUntilEnded(source);
  },

  async loopToCall(base64Audio: string): Promise<AudioBufferSourceNode> {
    const { source } = await connectRecording(callInput, base64Audio);
    source.loop = true;
    source.start();
    return source;
  },
};

declare global {
  var scriptedMicrophone: typeof microphone;
}
globalThis.scriptedMicrophone = microphone;

export {};
