import { AppError } from '../core';

// Windows-1252 is Latin-1 except for 0x80 to 0x9f. React Native's TextDecoder knows only UTF-8.
const WINDOWS_1252_FROM_0X80 = '€\ufffd‚ƒ„…†‡ˆ‰Š‹Œ\ufffdŽ\ufffd\ufffd‘’“”•–—˜™š›œ\ufffdžŸ';

function decodeUtf16(bytes: Uint8Array, littleEndian: boolean): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return Array.from({ length: bytes.length >> 1 }, (_, index) =>
    String.fromCharCode(view.getUint16(2 * index, littleEndian)),
  ).join('');
}

function decodeWindows1252(bytes: Uint8Array): string {
  const text = Array.from(
    bytes,
    (byte) => WINDOWS_1252_FROM_0X80[byte - 0x80] ?? String.fromCharCode(byte),
  ).join('');
  // Western text never has four accented letters in a row. Arabic, Cyrillic and Asian code pages do.
  if (/\ufffd|[^\p{ASCII}\u00a0]{4}/u.test(text)) {
    throw new AppError('invalid-argument', 'instructions.table.encoding');
  }
  return text;
}

/** Reads the encodings in which spreadsheet programs save text. */
export function decodeText(bytes: Uint8Array): string {
  const [first, second] = bytes;
  if (first === 0xff && second === 0xfe) return decodeUtf16(bytes.subarray(2), true);
  if (first === 0xfe && second === 0xff) return decodeUtf16(bytes.subarray(2), false);
  if (second === 0 && bytes[3] === 0) return decodeUtf16(bytes, true);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return decodeWindows1252(bytes);
  }
}
