// Writes the icons in assets/ and public/. Run with `npx tsx dev/renderIcons.ts`.
import { join } from 'node:path';

import sharp from 'sharp';

import { colors } from '@/theme/colors';

const BINDING_HOLE_OFFSETS = [-150, -50, 50, 150];

/** A stab-bound Japanese notebook with a play symbol cut out, centred on the origin. */
function drawNotebook(coverFill: string, bookmarkFill: string): string {
  const stitches = BINDING_HOLE_OFFSETS.map(
    (y) => `<path d="M-190 ${y}h70"/><circle cx="-120" cy="${y}" r="7"/>`,
  );
  return `
    <linearGradient id="cover" x2="1" y2="1">
      <stop stop-color="${colors.accentBright}"/><stop offset="1" stop-color="${colors.accentFill}"/>
    </linearGradient>
    <mask id="cutouts">
      <rect x="-200" y="-240" width="400" height="480" fill="white"/>
      <g stroke="black" stroke-width="11"><path d="M-120-230v460"/>${stitches.join('')}</g>
      <path d="M-8-66 100 0-8 66z" stroke="black" stroke-width="30" stroke-linejoin="round"/>
    </mask>
    <path d="M70 200h60v82l-30-22-30 22z" fill="${bookmarkFill}"/>
    <rect x="-180" y="-225" width="360" height="450" rx="36" fill="${coverFill}" mask="url(#cutouts)"/>`;
}

function drawBackground(extent: number, cornerRadius: number): string {
  return `<rect x="${-extent / 2}" y="${-extent / 2}" width="${extent}" height="${extent}" rx="${cornerRadius}" fill="${colors.background}"/>`;
}

const notebook = drawNotebook('url(#cover)', colors.favourite);

const ICONS = [
  { path: 'assets/icon', pixelSize: 1024, extent: 760, content: drawBackground(760, 0) + notebook },
  { path: 'assets/adaptive-icon', pixelSize: 1024, extent: 1080, content: notebook },
  { path: 'assets/monochrome-icon', pixelSize: 1024, extent: 1080, content: drawNotebook('white', 'white') },
  { path: 'assets/reminder-icon', pixelSize: 96, extent: 580, content: drawNotebook('white', 'white') },
  { path: 'assets/favicon', pixelSize: 96, extent: 660, content: drawBackground(660, 150) + notebook },
  { path: 'public/icon-192', pixelSize: 192, extent: 760, content: drawBackground(760, 0) + notebook },
  { path: 'public/icon-512', pixelSize: 512, extent: 800, content: drawBackground(800, 0) + notebook },
];

for (const { path, pixelSize, extent, content } of ICONS) {
  const viewBox = `${-extent / 2} ${-extent / 2} ${extent} ${extent}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="${viewBox}">${content}</svg>`;
  void sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(join(__dirname, `../${path}.png`));
}
