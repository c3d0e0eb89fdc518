import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildVideoEncoding, SEND_PROFILES, setAudioPacketTime } from './send-profile';

test('the low profile scales any camera to at most 320×240 in either orientation', () => {
  const side = fc.integer({ min: 120, max: 4096 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const scale = buildVideoEncoding(SEND_PROFILES.low, { width, height }).scaleResolutionDownBy!;
      expect(Math.round(Math.max(width, height) / scale)).toBeLessThanOrEqual(320);
      expect(Math.round(Math.min(width, height) / scale)).toBeLessThanOrEqual(240);
    }),
    { seed: 1 },
  );
});

test('a small camera is not scaled up', () => {
  expect(buildVideoEncoding(SEND_PROFILES.full, { width: 320, height: 240 }).scaleResolutionDownBy).toBe(1);
});

test('the packet time is inserted in the audio section', () => {
  const audio = 'm=audio 9\r\na=rtpmap:111 opus/48000/2\r\n';
  const video = 'm=video 9\r\na=rtpmap:96 VP8/90000\r\n';
  expect(setAudioPacketTime(audio + video)).toBe(`${audio}a=ptime:60\r\n${video}`);
});
