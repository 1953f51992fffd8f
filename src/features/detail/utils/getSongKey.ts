import type { ThemeSong } from '@mitacho/core/animeDetail';

export function getSongKey({ kind, order, song }: ThemeSong): string {
  return `${kind}${order} ${song}`;
}
