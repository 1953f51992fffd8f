import { range } from 'es-toolkit/math/range';

import { type Category, type Dimension, getCategories } from './dimensions';
import type { StatsTitle } from './statsTitle';
import { getMeasureValue, type Measure, summarizeTitles, type Summary } from './summary';

export interface BreakdownRow {
  category: Category;
  summary: Summary;
}

export interface Breakdown {
  /** One row for each category that has a title, in no particular order. */
  rows: BreakdownRow[];
  /** The number of titles that are in no row. */
  missingCount: number;
}

export function computeBreakdown(titles: StatsTitle[], dimension: Dimension): Breakdown {
  const groups = new Map<number, { category: Category; titles: StatsTitle[] }>();
  let missingCount = 0;
  for (const title of titles) {
    const categories = getCategories(title, dimension);
    if (categories.length === 0) missingCount += 1;
    for (const category of categories) {
      const group = groups.get(category.id);
      if (!group) groups.set(category.id, { category, titles: [title] });
      // A title counts once even if its catalogue record repeats the category.
      else if (group.titles[group.titles.length - 1] !== title) group.titles.push(title);
    }
  }
  const rows = [...groups.values()].map((group) => ({
    category: group.category,
    summary: summarizeTitles(group.titles),
  }));
  return { rows, missingCount };
}

/** Sorts by descending value. Rows without a value come last. */
export function rankRows(rows: BreakdownRow[], measure: Measure): BreakdownRow[] {
  const getValue = (row: BreakdownRow) => getMeasureValue(row.summary, measure) ?? -1;
  return [...rows].sort(
    (left, right) =>
      getValue(right) - getValue(left) ||
      right.summary.titleCount - left.summary.titleCount ||
      left.category.id - right.category.id,
  );
}

/** Returns an empty row when no title is in the category. */
export function getRow(rows: BreakdownRow[], categoryId: number): BreakdownRow {
  const row = rows.find(({ category }) => category.id === categoryId);
  return row ?? { category: { id: categoryId }, summary: summarizeTitles([]) };
}

/** Returns a row for every id from the lowest to the highest of `rows` and `requiredIds`, in ascending order. */
export function fillRowGaps(rows: BreakdownRow[], requiredIds: number[] = []): BreakdownRow[] {
  if (rows.length === 0) return [];
  const ids = [...rows.map((row) => row.category.id), ...requiredIds];
  return range(Math.min(...ids), Math.max(...ids) + 1).map((id) => getRow(rows, id));
}
