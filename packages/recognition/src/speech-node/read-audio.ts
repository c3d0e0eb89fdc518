import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SAMPLE_RATE } from '../speech';

const SAMPLE_BYTES = Float32Array.BYTES_PER_ELEMENT;

/** Decodes the audio track of a file with ffmpeg, as a stream. Throws if the file has no audio track. */
export async function* readAudio(file: string): AsyncGenerator<Float32Array> {
  const input = ['-v', 'error', '-nostdin', '-protocol_whitelist', 'file', '-i', `file:${file}`];
  const ffmpeg = spawn('ffmpeg', [...input, '-vn', '-ac', '1', '-ar', `${SAMPLE_RATE}`, '-f', 'f32le', '-']);
  await once(ffmpeg, 'spawn');
  const completion = Promise.all([text(ffmpeg.stderr), once(ffmpeg, 'close')]);
  try {
    let pending = Buffer.alloc(0);
    for await (const chunk of ffmpeg.stdout as AsyncIterable<Buffer>) {
      pending = Buffer.concat([pending, chunk]);
      const alignedLength = pending.length - (pending.length % SAMPLE_BYTES);
      yield new Float32Array(new Uint8Array(pending.subarray(0, alignedLength)).buffer);
      pending = pending.subarray(alignedLength);
    }
    const [errorOutput] = await completion;
    if (ffmpeg.exitCode !== 0)
      throw new Error(`ffmpeg failed to decode the audio of ${file}: ${errorOutput.trim()}`);
  } finally {
    ffmpeg.kill();
  }
}
