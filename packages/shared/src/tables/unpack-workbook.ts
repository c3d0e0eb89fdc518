import { Unzip, UnzipInflate } from 'fflate';
import { AppError } from '../core';

const MOST_UNPACKED_MEGABYTES = 40;
// Deflate packs about a thousand to one at best, so one slice can overshoot the limit by only 4 MB.
const SLICE_BYTES = 4096;
const NEEDED =
  /^\/?xl\/(workbook\.xml|_rels\/workbook\.xml\.rels|sharedStrings\.xml|styles\.xml|worksheets\/[^/]+\.xml)$/i;

/**
 * The XML parts of a workbook, by lower-case path under `xl/`. It counts the bytes that really come out,
 * since the sizes that a ZIP file declares can be false.
 */
export function unpackWorkbook(bytes: Uint8Array): Map<string, string> {
  const parts = new Map<string, string>();
  let unpacked = 0;
  const unzip = new Unzip((file) => {
    const path = NEEDED.exec(file.name.replaceAll('\\', '/'))?.[1]?.toLowerCase();
    if (!path) return;
    const decoder = new TextDecoder();
    let text = '';
    file.ondata = (error, data, final): void => {
      if (error) throw error;
      unpacked += data.length;
      if (unpacked > MOST_UNPACKED_MEGABYTES * 1024 * 1024) {
        throw new AppError('invalid-argument', 'instructions.table.unpacksHuge', {
          megabytes: MOST_UNPACKED_MEGABYTES,
        });
      }
      text += decoder.decode(data, { stream: !final });
      if (final) parts.set(path, text);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    unzip.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
  }
  return parts;
}
