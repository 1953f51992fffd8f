import { Gunzip, gzipSync } from 'fflate';

import { ImportError, MAX_IMPORT_BYTE_COUNT } from './ImportError';

/** Deflate expands at most 1,032 times, so inflation stops within about 4 MB of the limit. */
const INPUT_CHUNK_BYTE_COUNT = 4096;
/** The CRC-32 and the length of the uncompressed data. */
const TRAILER_BYTE_COUNT = 8;

export function isGzip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x1f && bytes[1] === 0x8b;
}

/** Counts the output while it is produced, because the length in the trailer can be false. */
function inflateWithinLimit(bytes: Uint8Array): Uint8Array {
  const chunks: { chunk: Uint8Array; offset: number }[] = [];
  let byteCount = 0;
  const stream = new Gunzip((chunk) => {
    chunks.push({ chunk, offset: byteCount });
    byteCount += chunk.length;
  });
  for (let start = 0; start < bytes.length; start += INPUT_CHUNK_BYTE_COUNT) {
    const end = start + INPUT_CHUNK_BYTE_COUNT;
    try {
      stream.push(bytes.subarray(start, end), end >= bytes.length);
    } catch {
      throw new ImportError({ code: 'corruptGzip' });
    }
    if (byteCount > MAX_IMPORT_BYTE_COUNT) throw new ImportError({ code: 'tooLarge' });
  }
  const output = new Uint8Array(byteCount);
  for (const { chunk, offset } of chunks) output.set(chunk, offset);
  return output;
}

export function decompressGzip(bytes: Uint8Array): Uint8Array {
  const output = inflateWithinLimit(bytes);
  // fflate writes checksums but does not verify them, and a flipped bit can inflate to a wrong id or score.
  const expectedTrailer = gzipSync(output, { level: 0 }).subarray(-TRAILER_BYTE_COUNT);
  const trailer = bytes.subarray(-TRAILER_BYTE_COUNT);
  if (expectedTrailer.some((byte, index) => byte !== trailer[index])) {
    throw new ImportError({ code: 'corruptGzip' });
  }
  return output;
}
