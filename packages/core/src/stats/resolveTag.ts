import { memoize } from 'es-toolkit/function/memoize';
import { NIL, v5 } from 'uuid';

import type { NamedResource } from '../catalogue/anime';
import { getTagKey } from '../library/tags';

/** The id is 48 bits of a hash, so it names the same tag after a reload and puts no text in an address. */
export const resolveTag = memoize((name: string): NamedResource => ({
  id: parseInt(v5(new TextEncoder().encode(getTagKey(name)), NIL).slice(-12), 16),
  name,
}));
