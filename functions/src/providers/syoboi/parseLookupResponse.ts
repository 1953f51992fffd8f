import { attempt } from 'es-toolkit';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

import { ProviderError } from '../ProviderError';

/** The prefix of a db.php command and of its elements, as in ProgLookup, ProgItems and ProgItem. */
export type LookupTable = 'Prog' | 'Title' | 'Ch';

export interface LookupResult<Item> {
  items: Item[];
  /** Includes the rows that failed validation and are absent from `items`. */
  rowCount: number;
}

export const integerTextSchema = z.string().regex(/^\d+$/).transform(Number);

// An empty element is parsed as "".
const elementSchema = z
  .record(z.string(), z.unknown())
  .or(z.literal('').transform((): Record<string, unknown> => ({})));
const resultSchema = z.object({ Code: integerTextSchema });

const xmlParser = new XMLParser({
  // A title such as "86" or "009" must stay text.
  parseTagValue: false,
  // Also enables numeric references such as &#039;.
  htmlEntities: true,
  isArray: (tagName) => tagName.endsWith('Item'),
});

function getChild(element: unknown, tagName: string): unknown {
  return elementSchema.safeParse(element).data?.[tagName];
}

/** @throws ProviderError for malformed XML and for an error code, which db.php sends under HTTP 200. */
export function parseLookupResponse<Item>(
  xml: string,
  table: LookupTable,
  itemSchema: z.ZodType<Item>,
): LookupResult<Item> {
  // Without validation, a truncated body would parse as a shorter list.
  const [, document] = attempt((): unknown => xmlParser.parse(xml, true));
  const root = getChild(document, `${table}LookupResponse`);
  // `Result` can be absent on success, and 404 means that no row matches.
  const status = resultSchema.safeParse(getChild(root, 'Result')).data?.Code;
  if (status === 404) return { items: [], rowCount: 0 };
  if (status !== undefined && status !== 200) throw new ProviderError('broadcast', 'http-error', { status });

  const itemsElement = getChild(root, `${table}Items`);
  const rows = z
    .array(z.unknown())
    .catch([])
    .parse(getChild(itemsElement, `${table}Item`));
  const items = rows.flatMap((row) => {
    const result = itemSchema.safeParse(row);
    return result.success ? [result.data] : [];
  });
  if (itemsElement === undefined || (rows.length > 0 && items.length === 0))
    throw new ProviderError('broadcast', 'invalid-response');
  return { items, rowCount: rows.length };
}
