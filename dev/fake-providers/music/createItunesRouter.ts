import { Router } from 'express';
import { z } from 'zod';

import { getRequestOrigin } from '../getRequestOrigin';
import type { SampleWork } from '../samples/loadSampleData';

// The real store also lists these versions under the original artist, often before the full song.
const VERSION_SUFFIXES = [' (Instrumental)', ' (TV size)', ''];

const querySchema = z.object({
  term: z.string().trim().min(1),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

function listTracks(works: SampleWork[]) {
  return works
    .flatMap(({ songs }) => songs.filter(({ hasPreview }) => hasPreview))
    .flatMap(({ title, artist }) =>
      VERSION_SUFFIXES.map((suffix) => ({ trackName: title + suffix, artistName: artist })),
    )
    .map((track, index) => ({ wrapperType: 'track', kind: 'song', trackId: index + 1, ...track }));
}

export function createItunesRouter(works: SampleWork[]): Router {
  const tracks = listTracks(works);

  return Router().get('/search', (request, response) => {
    const { data: query } = querySchema.safeParse(request.query);
    if (!query) return void response.status(400).json({ errorMessage: 'Invalid term or limit' });
    const words = query.term.toLowerCase().split(/\s+/);
    const results = tracks
      .filter(({ trackName, artistName }) =>
        words.every((word) => `${trackName} ${artistName}`.toLowerCase().includes(word)),
      )
      .slice(0, query.limit)
      .map((track) => ({
        ...track,
        previewUrl: `${getRequestOrigin(request)}/audio/${track.trackId}.wav`,
        // The track ids are fictional, so the link opens the store's search page.
        trackViewUrl: `https://music.apple.com/jp/search?term=${encodeURIComponent(`${track.trackName} ${track.artistName}`)}`,
      }));
    // The real service sends this content type, and blank lines before the JSON.
    response
      .type('text/javascript')
      .send(`\n\n\n${JSON.stringify({ resultCount: results.length, results })}`);
  });
}
