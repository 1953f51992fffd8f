import { chunk } from 'es-toolkit';

import { COMPOSITIONS } from './compositions';
import { PALETTES } from './palettes';
import { HEIGHT, WIDTH, type Canvas } from './shapes';
import { createRandom } from '../createRandom';

const MARGIN = 26;
const MAX_COLUMN_LENGTH = 11;
const FONT_FAMILIES = [
  "'Noto Serif CJK JP', 'Hiragino Mincho ProN', 'Yu Mincho', 'Noto Sans CJK JP', serif",
  "'Noto Sans CJK JP', 'Hiragino Sans', 'Yu Gothic', sans-serif",
];

function drawRotatedLine(phrase: string): string {
  const fontSize = Math.min(38, 380 / phrase.length);
  return `<text transform="translate(${WIDTH - MARGIN - fontSize * 0.8} ${MARGIN}) rotate(90)" font-size="${fontSize}">${phrase}</text>`;
}

function drawColumns(phrase: string): string {
  const characters = [...phrase];
  const columnLength =
    characters.length > MAX_COLUMN_LENGTH ? Math.ceil(characters.length / 2) : characters.length;
  const fontSize = Math.min(characters.length > columnLength ? 30 : 44, 260 / columnLength);
  const glyphs = chunk(characters, columnLength).flatMap((column, columnIndex) =>
    column.map((character, rowIndex) => {
      const x = WIDTH - MARGIN - fontSize * (0.5 + columnIndex * 1.15);
      const y = MARGIN + fontSize * (0.5 + rowIndex * 1.04);
      return `<text transform="translate(${x} ${y}) rotate(${'ー:'.includes(character) ? 90 : 0})" y="${fontSize * 0.37}">${character}</text>`;
    }),
  );
  return `<g font-size="${fontSize}" text-anchor="middle">${glyphs.join('')}</g>`;
}

/** Sets the first phrase of `title` vertically. The two patterns admit no XML syntax. */
function drawTitle({ layers, pickItem }: Canvas, title: string): string {
  const latinPhrase = /^[A-Za-z][\w ×;./-]{3,25}/.exec(title)?.[0];
  const japanesePhrase = /[\p{L}\p{N}・:]{1,24}/u.exec(title.replace(/^劇場版/, ''))?.[0];
  const text = latinPhrase ? drawRotatedLine(latinPhrase) : japanesePhrase && drawColumns(japanesePhrase);
  if (!text) return '';
  return `<g font-family="${pickItem(FONT_FAMILIES)}" font-weight="bold"><g stroke="${layers[2]}" stroke-width="5" stroke-linejoin="round" opacity="0.75">${text}</g><g fill="#fff">${text}</g></g>`;
}

/** Returns the SVG source of a poster. `animeId` determines its composition and palette. */
export function drawCover(animeId: number, title: string): string {
  const random = createRandom(`cover:${animeId}`);
  const canvas = { ...random, ...random.pickItem(PALETTES) };
  const { sky, light, layers } = canvas;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="0.8"><stop stop-color="${sky[0]}"/><stop offset="0.55" stop-color="${sky[1]}"/><stop offset="1" stop-color="${sky[2]}"/></linearGradient>
    <linearGradient id="water" x2="0" y2="1"><stop stop-color="${sky[1]}"/><stop offset="1" stop-color="${layers[1]}"/></linearGradient>
    <radialGradient id="glow"><stop stop-color="${light}" stop-opacity="0.55"/><stop offset="1" stop-color="${light}" stop-opacity="0"/></radialGradient>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#sky)"/>
    ${random.pickItem(COMPOSITIONS)(canvas).join('')}
    ${drawTitle(canvas, title)}
  </svg>`;
}
