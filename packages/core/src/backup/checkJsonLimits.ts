import { ImportError } from './ImportError';
import type { IncrementalTask } from './incrementalTask';

const MAX_DEPTH = 64;
/** Objects and arrays. `JSON.parse` allocates about 60 bytes for each `{}`. */
const MAX_CONTAINER_COUNT = 2_000_000;
const MAX_KEY_COUNT = 2_000_000;
const MAX_VALUE_COUNT = 10_000_000;
const CHUNK_BYTE_COUNT = 65_536;

const [QUOTE, BACKSLASH, OPENER, CLOSER, COLON, COMMA] = [1, 2, 3, 4, 5, 6];
const TOKEN_BY_BYTE = new Uint8Array(256);
['"', '\\', '[{', ']}', ':', ','].forEach((characters, index) => {
  for (const character of characters) TOKEN_BY_BYTE[character.charCodeAt(0)] = index + 1;
});

/** Refuses JSON that would exhaust the memory, before any of it is allocated. It does not check the syntax. */
export function* checkJsonLimits(bytes: Uint8Array): IncrementalTask<void> {
  let isInString = false;
  let depth = 0;
  let containerCount = 0;
  let keyCount = 0;
  let valueCount = 0;
  for (let index = 0; index < bytes.length;) {
    for (const end = Math.min(index + CHUNK_BYTE_COUNT, bytes.length); index < end; index++) {
      const token = TOKEN_BY_BYTE[bytes[index] ?? 0];
      if (token === 0) continue;
      if (token === QUOTE) isInString = !isInString;
      else if (token === BACKSLASH) index++;
      else if (isInString) continue;
      else if (token === COMMA) valueCount++;
      else if (token === COLON) keyCount++;
      else if (token === CLOSER) depth--;
      else if (token === OPENER && (++depth > MAX_DEPTH || ++containerCount > MAX_CONTAINER_COUNT))
        throw new ImportError({ code: 'tooComplex' });
    }
    if (keyCount > MAX_KEY_COUNT || valueCount > MAX_VALUE_COUNT)
      throw new ImportError({ code: 'tooComplex' });
    yield index / bytes.length;
  }
}
