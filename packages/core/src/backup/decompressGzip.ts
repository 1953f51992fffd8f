import { buf as updateCrc32 } from 'crc-32';
import { Gunzip } from 'fflate';

import { ImportError, MAX_COMPRESSION_RATIO, MAX_IMPORT_BYTE_COUNT } from './ImportError';
import type { IncrementalTask } from './incrementalTask';

/** Deflate expands at most 1,032 times, so inflation stops within about 1 MB of the limit. */
const INPUT_CHUNK_BYTE_COUNT = 1024;
/** The CRC-32 and the length of the uncompressed data. */
const TRAILER_BYTE_COUNT = 8;

/** Counts the output while it is produced, because the length in the trailer can be false. */
export function* decompressGzip(bytes: Uint8Array): IncrementalTask<Uint8Array> {
  const chunks: { chunk: Uint8Array; offset: number }[] = [];
  let byteCount = 0;
  let checksum = 0;
  const stream = new Gunzip((chunk) => {
    chunks.push({ chunk, offset: byteCount });
    byteCount += chunk.length;
    checksum = updateCrc32(chunk, checksum);
  });
  for (let start = 0; start < bytes.length; start += INPUT_CHUNK_BYTE_COUNT) {
    const end = start + INPUT_CHUNK_BYTE_COUNT;
    try {
      stream.push(bytes.subarray(start, end), end >= bytes.length);
    } catch {
      throw new ImportError({ code: 'corruptGzip' });
    }
    if (byteCount > MAX_IMPORT_BYTE_COUNT) throw new ImportError({ code: 'tooLarge' });
    if (byteCount > MAX_COMPRESSION_RATIO * end) throw new ImportError({ code: 'tooCompressed' });
    yield start / bytes.length;
  }

  // fflate writes checksums but does not verify them, and a flipped bit can inflate to a wrong id or score.
  const trailerIndex = bytes.length - TRAILER_BYTE_COUNT;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (byteCount === 0 || view.getInt32(trailerIndex, true) !== checksum)
    throw new ImportError({ code: 'corruptGzip' });

  const output = new Uint8Array(byteCount);
  for (const { chunk, offset } of chunks) output.set(chunk, offset);
  return output;
}
