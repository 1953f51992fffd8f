import { z } from 'zod';

import { animeIdSchema } from '@mitacho/core/primitives';

/** An absent text is null in some fields and "" in others. */
const textSchema = z
  .string()
  .nullish()
  .transform((text) => text?.trim() ?? '');

/** A connection, its `nodes` and each node are all nullable. */
function createNodeListSchema<Node>(nodeSchema: z.ZodType<Node>) {
  return z
    .object({ nodes: z.array(nodeSchema.nullable()).nullish() })
    .nullish()
    .transform((connection) => (connection?.nodes ?? []).filter((node) => node !== null));
}

/** graphql-ruby omits `path` from this error in some versions, so the message also identifies it. */
const otherRoleErrorSchema = z.union([
  z.object({ path: z.array(z.unknown()).refine((path) => path.at(-1) === 'roleOther') }),
  z.object({ message: z.string().includes('non-nullable field Staff.roleOther') }),
]);

function createResponseSchema<Work>(
  workSchema: z.ZodType<Work>,
  toleratedErrorSchema: z.ZodType = z.never(),
) {
  const pageInfoSchema = z.object({ hasNextPage: z.boolean(), endCursor: z.string().nullable() });
  return z
    .object({
      // GraphQL reports a failure with status 200, possibly beside partial data.
      errors: z.array(toleratedErrorSchema).nullish(),
      data: z.object({
        searchWorks: z.object({ nodes: z.array(workSchema.nullable()), pageInfo: pageInfoSchema.optional() }),
      }),
    })
    .transform(({ data: { searchWorks } }) => ({
      works: searchWorks.nodes.filter((work) => work !== null),
      nextCursor: searchWorks.pageInfo?.hasNextPage ? searchWorks.pageInfo.endCursor : null,
    }));
}

const workSchema = z.object({
  annictId: z.int(),
  title: textSchema,
  // A free-text field in the service.
  malAnimeId: z.coerce.number().pipe(animeIdSchema).nullable().catch(null),
  syobocalTid: z.int().positive().nullable().catch(null),
});

const workDetailSchema = workSchema.extend({
  officialSiteUrl: textSchema,
  twitterUsername: textSchema,
  wikipediaUrl: textSchema,
  episodes: createNodeListSchema(
    z.object({ number: z.number().nullish(), numberText: textSchema, title: textSchema }),
  ),
  casts: createNodeListSchema(
    z.object({ name: textSchema, character: z.object({ name: textSchema }).nullish() }),
  ),
  staffs: createNodeListSchema(z.object({ annictId: z.int(), name: textSchema, roleText: textSchema })),
  otherRoles: createNodeListSchema(z.object({ annictId: z.int(), roleOther: textSchema })),
});

export const worksResponseSchema = createResponseSchema(workSchema);
export const workNamesResponseSchema = createResponseSchema(
  workSchema.extend({ titleKana: textSchema, twitterHashtag: textSchema }),
);
export const workDetailResponseSchema = createResponseSchema(workDetailSchema, otherRoleErrorSchema);

export type AnnictWork = z.infer<typeof workSchema>;
export type AnnictWorkDetail = z.infer<typeof workDetailSchema>;
