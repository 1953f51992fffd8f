export interface Palette {
  /** From the top of the sky to the horizon. */
  sky: [string, string, string];
  light: string;
  accent: string;
  /** From the farthest layer to the nearest. */
  layers: [string, string, string];
}

// prettier-ignore
export const PALETTES: Palette[] = [
  { sky: ['#2b1b5a', '#c2477d', '#ffb56b'], light: '#fff1c9', accent: '#ff6f61', layers: ['#93407a', '#54265f', '#1f1235'] },
  { sky: ['#0f62c9', '#57b4f2', '#dcf5ff'], light: '#ffffff', accent: '#ff5d57', layers: ['#69b5b0', '#2f8a72', '#124641'] },
  { sky: ['#060b2b', '#1b3178', '#4f8ed1'], light: '#f5f3d7', accent: '#ffcf5c', layers: ['#2c4f96', '#182c63', '#080f2b'] },
  { sky: ['#8fb5f0', '#f7c6dc', '#fff1e4'], light: '#ffffff', accent: '#f2679b', layers: ['#d9a0c6', '#a0679f', '#4b2f5e'] },
  { sky: ['#26060f', '#9c1526', '#f5703a'], light: '#ffe3b0', accent: '#ffb238', layers: ['#861a26', '#4a0d1b', '#16050b'] },
  { sky: ['#06343f', '#178a86', '#bdf0c4'], light: '#f6ffe0', accent: '#ffd166', layers: ['#3a9c8a', '#17655f', '#072b30'] },
  { sky: ['#e2702b', '#f7b545', '#fff0bd'], light: '#fffbea', accent: '#c8342b', layers: ['#d98a45', '#9b4f2c', '#402018'] },
  { sky: ['#12062e', '#55189c', '#f043a8'], light: '#c9fbff', accent: '#2fe3f0', layers: ['#6a229e', '#35116b', '#0f0526'] },
  { sky: ['#4d6c9e', '#a7c3e0', '#f3f7fb'], light: '#ffffff', accent: '#e04a4a', layers: ['#9db4d3', '#5f7aa6', '#232f4f'] },
  { sky: ['#efdcb8', '#f6e9d0', '#fbf3e2'], light: '#e2492f', accent: '#d9a441', layers: ['#8fa9b0', '#3f6579', '#17293a'] },
  { sky: ['#22a7b8', '#9be3d2', '#fdf6c3'], light: '#fffef2', accent: '#ff8552', layers: ['#9ccf7a', '#4f9f5a', '#1d4d3a'] },
  { sky: ['#232b6b', '#7b6fd0', '#ffc9c0'], light: '#fff6e8', accent: '#ff9ec4', layers: ['#7f6fc0', '#4a448f', '#1b1c45'] },
];
