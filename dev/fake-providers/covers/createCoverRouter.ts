import { Router } from 'express';
import sharp from 'sharp';
import { z } from 'zod';

import { drawCover } from './drawCover';
import type { JikanRecord } from '../catalogue/JikanRecord';

const PIXEL_WIDTHS = { regular: 300, large: 600 };

const parametersSchema = z.object({
  animeId: z.coerce.number(),
  size: z.enum(['regular', 'large']),
  format: z.enum(['jpeg', 'webp']),
});

/** Returns the `images` field of a Jikan record. */
export function getCoverImages(origin: string, animeId: number) {
  const getImageSet = (format: string) => ({
    image_url: `${origin}/covers/${animeId}/regular.${format}`,
    large_image_url: `${origin}/covers/${animeId}/large.${format}`,
  });
  return { jpg: getImageSet('jpeg'), webp: getImageSet('webp') };
}

export function createCoverRouter(recordsById: Map<number, JikanRecord>): Router {
  const imagesByPath = new Map<string, Promise<Buffer>>();

  return Router().get('/:animeId/:size.:format', async (request, response, next) => {
    const { data: parameters } = parametersSchema.safeParse(request.params);
    const record = parameters && recordsById.get(parameters.animeId);
    if (!record) return next();
    const image =
      imagesByPath.get(request.path) ??
      sharp(Buffer.from(drawCover(record.mal_id, record.title_japanese ?? record.title)))
        .resize(PIXEL_WIDTHS[parameters.size])
        .toFormat(parameters.format, { quality: 85 })
        .toBuffer();
    imagesByPath.set(request.path, image);
    response.type(parameters.format).send(await image);
  });
}
