import { Unzip, UnzipInflate } from 'fflate';
import { AppError } from '../core';

const MAX_UNPACKED_MEGABYTES = 40;
// Deflate's maximum ratio is about 1000:1, so one slice exceeds the limit by at most 4 MB.
const SLICE_BYTES = 4096;
const REQUIRED_PART_PATTERN =
  /^\/?xl\/(workbook\.xml|_rels\/workbook\.xml\.rels|sharedStrings\.xml|styles\.xml|worksheets\/[^/]+\.xml)$/i;

/**
 * Returns a workbook's XML parts by lower-case path under `xl/`. The limit counts inflated bytes,
 * since the sizes that a ZIP file declares can be false.
 */
export function unpackWorkbook(bytes: Uint8Array): Map<string, string> {
  const parts = new Map<string, string>();
  let unpackedBytes = 0;
  const unzip = new Unzip((file) => {
    const path = REQUIRED_PART_PATTERN.exec(file.name.replaceAll('\\', '/'))?.[1]?.toLowerCase();
    if (!path) return;
    const decoder = new TextDecoder();
    let text = '';
    file.ondata = (error, data, final): void => {
      if (error) throw error;
      unpackedBytes += data.length;
      if (unpackedBytes > MAX_UNPACKED_MEGABYTES * 1024 * 1024) {
        throw new AppError('invalid-argument', 'instructions.table.unpacksHuge', {
          megabytes: MAX_UNPACKED_MEGABYTES,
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
