import type { ThemeSong } from '@mitacho/core/catalogue/animeDetail';

export function getSongKey({ kind, order, song }: ThemeSong): string {
  return `${kind}${order} ${song}`;
}
