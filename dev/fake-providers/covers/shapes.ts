import { range } from 'es-toolkit';

import type { Palette } from './palettes';
import type { Random } from '../createRandom';

export const WIDTH = 300;
export const HEIGHT = 424;

export type Canvas = Palette & Random;

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return range(count).map(drawShape).join('');
}

export function drawSun({ light }: Canvas, x: number, y: number, radius: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius * 2.4}" fill="url(#glow)"/><circle cx="${x}" cy="${y}" r="${radius}" fill="${light}"/>`;
}

export function drawStars({ light, getNumber }: Canvas, maxY = 240): string {
  return repeatShape(
    50,
    () =>
      `<circle cx="${getNumber(0, WIDTH)}" cy="${getNumber(0, maxY)}" r="${getNumber(0.4, 1.4)}" fill="${light}" opacity="${getNumber(0.3, 1)}"/>`,
  );
}

export function drawCloudBands({ getNumber }: Canvas): string {
  return repeatShape(6, () => {
    const [x, y, width] = [getNumber(-50, 240), getNumber(40, 230), getNumber(70, 140)];
    return `<g fill="#fff" opacity="${getNumber(0.15, 0.4)}"><rect x="${x}" y="${y}" width="${width}" height="11" rx="5.5"/><rect x="${x + 28}" y="${y + 9}" width="${width}" height="11" rx="5.5"/></g>`;
  });
}

export function drawCumulus({ getNumber }: Canvas, centerX: number, baseY: number): string {
  const circles = repeatShape(46, () => {
    const altitude = getNumber(0, 1) ** 1.7;
    const x = centerX + getNumber(-1, 1) * (150 - altitude * 130);
    return `<circle cx="${x}" cy="${baseY - altitude * 150}" r="${getNumber(24, 40)}"/>`;
  });
  return `<g fill="#fff" opacity="0.6">${circles}<path d="M${centerX - 140} ${baseY + 30}l140 -170 140 170z"/></g>`;
}

export function drawRidge({ getNumber }: Canvas, baseY: number, amplitude: number, color: string): string {
  const points = repeatShape(9, (index) => {
    const height = index % 2 ? getNumber(0.5, 1) : getNumber(0, 0.35);
    return `L${index * 50 - 50 + getNumber(-16, 16)} ${baseY - height * amplitude}`;
  });
  return `<path d="M-70 ${HEIGHT}${points}V${HEIGHT}z" fill="${color}"/>`;
}

export function drawHill({ getNumber }: Canvas, y: number, color: string): string {
  const slope = getNumber(-26, 26);
  return `<path d="M0 ${y + slope}Q75 ${y - 18} 150 ${y}T${WIDTH} ${y - slope}V${HEIGHT}H0z" fill="${color}"/>`;
}

export function drawConifer(x: number, baseY: number, height: number, color: string): string {
  return `<path transform="translate(${x} ${baseY}) scale(${height / 100})" d="M0 -100l13 30h-6l14 28h-8l16 32H3v40h-6v-40h-26l16 -32h-8l14 -28h-6z" fill="${color}"/>`;
}

/** Draws the silhouette of a person with a scarf, whose feet are at (`x`, `y`). */
export function drawPerson(
  { layers, accent, pickItem }: Canvas,
  x: number,
  y: number,
  scale: number,
): string {
  const coat = pickItem([
    'M-5 -41h10l5 25q-14 5 -27 -3q9 -8 12 -22z',
    'M-6 -41h12l2 21h-16z',
    'M-5 -41h10l-1 12 7 13h-23l8 -13z',
  ]);
  const accessory = pickItem([
    'M-3 -53q-9 8 -15 19q12 -1 17 -10z',
    'M13 -58h1.6V0H13zM4 -37l10 5v3l-10 -3z',
    'M-12 -50l8 -3 2 -11 7 11 7 3z',
    'M-6 -48l-3 -6 5 1 1 -5 4 4 4 -3 1 9z',
  ]);
  return `<g transform="translate(${x} ${y}) scale(${scale})" fill="${layers[2]}"><circle cy="-47.5" r="5.5"/><path d="${coat}"/><path d="${accessory}"/><path d="M-5 -21h4l-1 25h-3zM1 -21h4l1 25h-3z"/><path d="M5 -42.5q-14 1 -26 -6l2 4 -4 2q13 5 28 3z" fill="${accent}"/></g>`;
}

export function drawPetals({ getNumber }: Canvas, color: string): string {
  return repeatShape(
    32,
    () =>
      `<ellipse transform="translate(${getNumber(0, WIDTH)} ${getNumber(0, HEIGHT)}) rotate(${getNumber(0, 180)})" rx="${getNumber(2, 4.5)}" ry="1.7" fill="${color}" opacity="${getNumber(0.5, 0.95)}"/>`,
  );
}

export function drawBirds({ layers, getNumber }: Canvas): string {
  return repeatShape(
    5,
    () =>
      `<path transform="translate(${getNumber(30, 190)} ${getNumber(50, 150)}) scale(${getNumber(0.6, 1.2)})" d="M-8 -2q5 -3 8 2q3 -5 8 -2q-5 0 -8 4q-3 -4 -8 -4z" fill="${layers[2]}"/>`,
  );
}

export function drawWater(
  { layers, light, getNumber }: Canvas,
  horizonY: number,
  reflectionX: number,
): string {
  const reflections = repeatShape(14, (index) => {
    const width = getNumber(24, 60) + index * 5;
    return `<rect x="${reflectionX - width / 2 + getNumber(-12, 12)}" y="${horizonY + 5 + index * 9}" width="${width}" height="2.4" rx="1.2" fill="${light}" opacity="${0.75 - index * 0.05}"/>`;
  });
  return `<rect y="${horizonY}" width="${WIDTH}" height="${HEIGHT - horizonY}" fill="url(#water)"/><rect y="${horizonY}" width="${WIDTH}" height="1" fill="${layers[1]}"/>${reflections}`;
}
