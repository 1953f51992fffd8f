import {
  drawBirds,
  drawCloudBands,
  drawConifer,
  drawCumulus,
  drawHill,
  drawPerson,
  drawPetals,
  drawRidge,
  drawStars,
  drawSun,
  drawWater,
  HEIGHT,
  repeatShape,
  type Canvas,
} from './shapes';

/** Returns SVG elements from back to front. The top right corner stays free for the title. */
type Composition = (canvas: Canvas) => string[];

const drawMountains: Composition = (canvas) => [
  drawSun(canvas, canvas.getNumber(70, 150), canvas.getNumber(130, 190), canvas.getNumber(34, 58)),
  drawCloudBands(canvas),
  drawRidge(canvas, 290, 100, canvas.layers[0]),
  drawRidge(canvas, 375, 60, canvas.layers[1]),
  `<path d="M0 338l128 8 14 12 -22 24 10 42H0z" fill="${canvas.layers[2]}"/>`,
  drawPerson(canvas, 98, 344, 1.7),
  drawBirds(canvas),
];

function drawBuildings({ getNumber, light }: Canvas, topY: number, color: string): string {
  return repeatShape(9, (index) => {
    const [x, y] = [index * 36 - getNumber(4, 12), topY + getNumber(0, 80)];
    const windows = repeatShape(30, (windowIndex) =>
      getNumber(0, 1) < 0.3
        ? `<rect x="${x + 6 + (windowIndex % 3) * 9}" y="${y + 8 + Math.floor(windowIndex / 3) * 12}" width="4" height="6" fill="${light}" opacity="0.7"/>`
        : '',
    );
    return `<rect x="${x}" y="${y}" width="40" height="${HEIGHT}" fill="${color}"/>${windows}`;
  });
}

const drawCity: Composition = (canvas) => [
  drawStars(canvas),
  drawSun(canvas, canvas.getNumber(60, 140), canvas.getNumber(80, 130), 32),
  `<path transform="translate(${canvas.getNumber(50, 170)} 90)" d="M-1 0h2l3 60h7v12H5l17 180h-44L-5 72h-6V60h7z" fill="${canvas.layers[1]}"/>`,
  ...canvas.layers.map((color, index) => drawBuildings(canvas, 205 + index * 58, color)),
];

const drawShrineGate: Composition = (canvas) => [
  drawSun(canvas, 125, canvas.getNumber(170, 240), canvas.getNumber(44, 66)),
  drawCloudBands(canvas),
  drawRidge(canvas, 296, 28, canvas.layers[0]),
  drawWater(canvas, 294, 125),
  `<g transform="translate(125 366)" fill="${canvas.layers[2]}"><path d="M-88 -158q88 16 176 0l-8 19q-80 9 -160 0zM-70 -116H70v10H-70z"/><path d="M-52 -140h12l-3 140h-15zM40 -140h12l6 140H43zM-5 -140H5v28H-5z"/><path d="M-58 3h15l2 50h-13zM43 3h15l-4 50H41z" opacity="0.35"/></g>`,
  drawBirds(canvas),
];

const drawForest: Composition = (canvas) => [
  drawStars(canvas),
  drawSun(canvas, canvas.getNumber(80, 140), canvas.getNumber(100, 150), canvas.getNumber(40, 62)),
  ...canvas.layers.flatMap((color, depth) => [
    drawHill(canvas, 290 + depth * 52, color),
    repeatShape(11 - depth * 4, (index) =>
      drawConifer(
        (index * 300) / (10 - depth * 4) + canvas.getNumber(-14, 14),
        296 + depth * 54,
        canvas.getNumber(60, 95) + depth * 28,
        color,
      ),
    ),
  ]),
  drawPetals(canvas, canvas.accent),
];

const drawPlanet: Composition = (canvas) => {
  const drawRing = (sweepFlag: number) =>
    `<path d="M-118 0A118 24 0 0 ${sweepFlag} 118 0" fill="none" stroke="${canvas.light}" stroke-width="7" opacity="0.8"/>`;
  return [
    drawStars(canvas, HEIGHT),
    `<g transform="translate(108 ${canvas.getNumber(140, 190)}) rotate(${canvas.getNumber(10, 40)})"><circle r="150" fill="url(#glow)"/>${drawRing(1)}<circle r="68" fill="${canvas.accent}"/><path d="M0 -68a68 68 0 0 1 0 136a96 96 0 0 0 0 -136z" fill="${canvas.layers[1]}" opacity="0.45"/>${drawRing(0)}</g>`,
    drawRidge(canvas, 385, 40, canvas.layers[0]),
    `<ellipse cx="150" cy="464" rx="260" ry="80" fill="${canvas.layers[2]}"/>`,
    drawPerson(canvas, canvas.getNumber(130, 190), 386, 1.5),
  ];
};

const drawBlossomTree: Composition = (canvas) => [
  drawCloudBands(canvas),
  drawHill(canvas, 335, canvas.layers[0]),
  drawHill(canvas, 372, canvas.layers[1]),
  `<path d="M22 424q26 -110 2 -230l12 -4q14 40 18 76q20 -56 66 -92l6 8q-56 60 -58 130q-2 60 12 112zM0 392q150 -14 300 10v22H0z" fill="${canvas.layers[2]}"/><rect y="398" width="120" height="26" fill="${canvas.layers[2]}"/>`,
  repeatShape(110, () => {
    const [angle, distance] = [canvas.getNumber(0, 2 * Math.PI), Math.sqrt(canvas.getNumber(0, 1))];
    const color = canvas.pickItem([canvas.accent, canvas.accent, canvas.light]);
    return `<circle cx="${60 + Math.cos(angle) * distance * 125}" cy="${130 + Math.sin(angle) * distance * 90}" r="${canvas.getNumber(10, 25)}" fill="${color}" opacity="0.6"/>`;
  }),
  drawPerson(canvas, 165, 392, 1.6),
  drawPerson(canvas, 212, 395, 1.8),
  drawPetals(canvas, canvas.light),
];

const drawCountryRoad: Composition = (canvas) => [
  drawCumulus(canvas, canvas.getNumber(80, 150), 300),
  drawHill(canvas, 322, canvas.layers[0]),
  drawHill(canvas, 352, canvas.layers[1]),
  `<path d="M160 350h10l70 74H90z" fill="${canvas.sky[2]}" opacity="0.7"/>`,
  `<g stroke="${canvas.layers[2]}" fill="none"><path d="M44 424V150M20 172h48M24 192h40" stroke-width="5"/><path d="M122 360v-92M112 277h20" stroke-width="2.5"/><path d="M22 170q40 90 92 106M66 170q20 80 64 106M22 170L0 160M66 170Q30 160 0 120"/></g>`,
  drawPerson(canvas, 172, 404, 1.7),
  drawBirds(canvas),
];

const drawFireworks: Composition = (canvas) => [
  drawStars(canvas),
  repeatShape(3, (index) => {
    const radius = canvas.getNumber(48, 74);
    const rays = repeatShape(
      24,
      (rayIndex) =>
        `<path transform="rotate(${rayIndex * 15})" d="M10 0H${radius * (rayIndex % 2 ? 1 : 0.78)}"/>`,
    );
    return `<g transform="translate(${index % 2 ? 150 : canvas.getNumber(50, 80)} ${80 + index * 68})"><circle r="${radius * 1.3}" fill="url(#glow)"/><g stroke="${index % 2 ? canvas.light : canvas.accent}" stroke-width="2.2" stroke-linecap="round" stroke-dasharray="16 6 6 6 1 6 1 6">${rays}</g></g>`;
  }),
  drawRidge(canvas, 322, 26, canvas.layers[1]),
  drawWater(canvas, 320, 140),
  `<path d="M0 398h300v26H0z" fill="${canvas.layers[2]}"/>`,
  drawPerson(canvas, 122, 398, 1.6),
  drawPerson(canvas, 162, 398, 1.8),
];

const drawTeam: Composition = (canvas) => [
  repeatShape(
    14,
    (index) =>
      `<path transform="translate(135 290) rotate(${(index * 360) / 14})" d="M0 0l-44 -420h88z" fill="${canvas.light}" opacity="0.14"/>`,
  ),
  drawSun(canvas, 135, 290, canvas.getNumber(80, 100)),
  drawRidge(canvas, 392, 44, canvas.layers[0]),
  `<ellipse cx="135" cy="436" rx="230" ry="56" fill="${canvas.layers[2]}"/>`,
  drawPerson(canvas, 62, 386, 1.9),
  drawPerson(canvas, 212, 386, 2),
  drawPerson(canvas, 135, 384, 2.9),
  drawPetals(canvas, canvas.accent),
];

const drawPagoda: Composition = (canvas) => [
  drawSun(canvas, canvas.getNumber(90, 150), canvas.getNumber(110, 150), canvas.getNumber(44, 70)),
  `<path d="M10 370q120 -70 165 -150h30q45 80 165 150z" fill="${canvas.layers[0]}"/><path d="M175 220h30q10 18 24 35l-19 -8 -9 14 -12 -14 -13 12 -6 -12 -19 8q14 -17 24 -35z" fill="#fff" opacity="0.8"/>`,
  drawCloudBands(canvas),
  drawHill(canvas, 342, canvas.layers[1]),
  `<path d="M77 138h2v60h-2z" fill="${canvas.layers[2]}"/>`,
  repeatShape(
    5,
    (index) =>
      `<g transform="translate(78 ${204 + index * 39}) scale(${0.72 + index * 0.09} 1)"><path d="M-60 -6q40 0 60 -20q20 20 60 20l-8 9H26v28h-52V3h-26z" fill="${canvas.layers[2]}"/><path d="M-14 7h8v9h-8zM6 7h8v9H6z" fill="${canvas.accent}"/></g>`,
  ),
  drawHill(canvas, 388, canvas.layers[2]),
];

export const COMPOSITIONS = [
  drawMountains,
  drawCity,
  drawShrineGate,
  drawForest,
  drawPlanet,
  drawBlossomTree,
  drawCountryRoad,
  drawFireworks,
  drawTeam,
  drawPagoda,
];
