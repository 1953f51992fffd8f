const NUMBER = '[0-9０-９]{1,9}(?:[,.][0-9]{1,3}){0,3}';
const UNIT = '作品|文字|時間|週間|日間|日分|か月|[話回周期][目分]?|[章部年月日時分秒件個局位点曲人]';

/** A number with its unit, such as 第2期, 第十二話, 1,100話 or シーズン2. `split` keeps the one group. */
export const COUNTER_PATTERN = new RegExp(
  `(第(?:${NUMBER}|[一二三四五六七八九十百]{1,5})(?:シーズン|シリーズ|クール|[幕弾]|${UNIT})|${NUMBER}(?:${UNIT})|シーズン${NUMBER}(?![\ufe0f\u20e3])(?:${UNIT})?)`,
  'g',
);
