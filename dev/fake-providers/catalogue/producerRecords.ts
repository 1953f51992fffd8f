const STUDIO_NAMES: [id: number, name: string, nameJa: string][] = [
  [1, 'Studio Pierrot', 'ぴえろ'],
  [2, 'Kyoto Animation', '京都アニメーション'],
  [4, 'Bones', 'ボンズ'],
  [11, 'Madhouse', 'マッドハウス'],
  [14, 'Sunrise', 'サンライズ'],
  [21, 'Studio Ghibli', 'スタジオジブリ'],
  [95, 'Doga Kobo', '動画工房'],
  [569, 'MAPPA', 'MAPPA'],
];

export const PRODUCER_RECORDS = STUDIO_NAMES.map(([id, name, nameJa]) => ({
  mal_id: id,
  titles: [
    { type: 'Default', title: name },
    { type: 'Japanese', title: nameJa },
  ],
}));
