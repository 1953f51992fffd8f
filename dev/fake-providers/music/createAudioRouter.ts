import { memoize } from 'es-toolkit';
import { Router } from 'express';

import { synthesizeMelody } from './synthesizeMelody';

export function createAudioRouter(): Router {
  const getMelody = memoize(synthesizeMelody);

  return Router().get('/:trackId.wav', (request, response) => {
    const wav = getMelody(request.params.trackId);
    response.type('audio/wav').set({ 'Accept-Ranges': 'bytes', 'Access-Control-Allow-Origin': '*' });
    // The iOS player streams only from a server that supports byte ranges.
    const ranges = request.range(wav.length);
    const range = Array.isArray(ranges) ? ranges[0] : undefined;
    if (!range) return void response.send(wav);
    response
      .status(206)
      .set('Content-Range', `bytes ${range.start}-${range.end}/${wav.length}`)
      .send(wav.subarray(range.start, range.end + 1));
  });
}
