import { sortBy, uniq, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import type { CreditRecord } from '../detailRecords';
import { createListSchema } from './jikanAnimeSchema';

// The catalogue lists hundreds of staff members, not sorted by role.
const MAX_STAFF_COUNT = 30;
const RANKED_STAFF_ROLES = [
  'Original Creator',
  'Director',
  'Series Composition',
  'Original Character Design',
  'Character Design',
  'Music',
  'Chief Animation Director',
  'Mechanical Design',
  'Art Director',
  'Color Design',
  'Director of Photography',
  'Editing',
  'Sound Director',
  'Script',
  'Screenplay',
  'Chief Producer',
  'Producer',
];

/** Turns the catalogue's "Family, Given" into "Family Given". */
const nameSchema = z.object({ name: z.string() }).transform(({ name }) => name.replace(', ', ' ').trim());

const characterSchema = z.object({
  character: nameSchema,
  role: z.string(),
  voice_actors: createListSchema(z.object({ person: nameSchema, language: z.string().nullish() })),
});
const staffMemberSchema = z.object({ person: nameSchema, positions: createListSchema(z.string()) });

export const charactersResponseSchema = z.object({ data: z.array(characterSchema) });
export const staffResponseSchema = z.object({ data: z.array(staffMemberSchema) });

export function mapJikanCast(characters: z.infer<typeof characterSchema>[]): CreditRecord[] {
  const credits = characters.flatMap(({ character, role, voice_actors }): CreditRecord[] => {
    const names = voice_actors.filter(({ language }) => language === 'Japanese').map(({ person }) => person);
    return names.length > 0 ? [{ kind: 'cast', name: uniq(names).join(' / '), role, character }] : [];
  });
  return sortBy(credits, [({ role }) => Number(role !== 'Main')]);
}

export function mapJikanStaff(staff: z.infer<typeof staffMemberSchema>[]): CreditRecord[] {
  const credits = staff.flatMap(({ person, positions }) =>
    positions.map((role): CreditRecord => ({ kind: 'staff', name: person, role, character: null })),
  );
  const getRank = ({ role }: CreditRecord) =>
    RANKED_STAFF_ROLES.includes(role) ? RANKED_STAFF_ROLES.indexOf(role) : RANKED_STAFF_ROLES.length;
  return uniqBy(sortBy(credits, [getRank, 'role']), ({ role, name }) => `${role}\n${name}`).slice(
    0,
    MAX_STAFF_COUNT,
  );
}
