import { buf as updateCrc32 } from 'crc-32';
import { Gunzip } from 'fflate';

import { ImportError, MAX_COMPRESSION_RATIO, MAX_IMPORT_BYTE_COUNT } from './ImportError';
import type { IncrementalTask } from './incrementalTask';

/** Deflate expands at most 1,032 times, so inflation stops within about 1 MB of the limit. */
const INPUT_CHUNK_BYTE_COUNT = 1024;
/** The CRC-32 and the length of the uncompressed data. */
const TRAILER_BYTE_COUNT = 8;
/** The last bytes of a truncated file are no length, so a stated one must be near the projected one. */
const MAX_PROJECTION_ERROR_FACTOR = 2;

function readTrailer(bytes: Uint8Array) {
  if (bytes.length < TRAILER_BYTE_COUNT) throw new ImportError({ code: 'corruptGzip' });
  const view = new DataView(bytes.buffer, bytes.byteOffset + bytes.length - TRAILER_BYTE_COUNT);
  return { checksum: view.getInt32(0, true), byteCount: view.getUint32(4, true) };
}

/** Also counts the output while it is produced, because the length in the trailer can be false. */
export function* decompressGzip(bytes: Uint8Array): IncrementalTask<Uint8Array> {
  const trailer = readTrailer(bytes);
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
    const projectedByteCount = (byteCount * bytes.length) / end;
    const statedByteCount =
      trailer.byteCount <= MAX_PROJECTION_ERROR_FACTOR * projectedByteCount ? trailer.byteCount : 0;
    if (Math.max(byteCount, statedByteCount) > MAX_IMPORT_BYTE_COUNT)
      throw new ImportError({ code: 'tooLarge' });
    if (byteCount > MAX_COMPRESSION_RATIO * end) throw new ImportError({ code: 'tooCompressed' });
    yield start / bytes.length;
  }

  // fflate writes checksums but does not verify them, and a flipped bit can inflate to a wrong id or score.
  if (byteCount === 0 || trailer.checksum !== checksum) throw new ImportError({ code: 'corruptGzip' });

  const output = new Uint8Array(byteCount);
  for (const { chunk, offset } of chunks) output.set(chunk, offset);
  return output;
}
