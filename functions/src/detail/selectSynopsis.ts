import { compact, range } from 'es-toolkit';

import type { AnimeCache, AnimeTitles } from '@mitacho/core/catalogue/anime';
import type { Relation } from '@mitacho/core/catalogue/animeDetail';
import { foldWidthAndCase, normalizeText } from '@mitacho/core/search/normalizeText';

import type { CatalogueIndex } from '../catalogue/CatalogueIndex';
import type { SynopsisExcerpt } from '../providers/EncyclopediaProvider';

/** The relations to a title whose story this one continues, accompanies or summarizes. */
const ORIGIN_RELATION_PATTERN = /^(?:prequel|parent story|full story)$/i;
const CROSSOVER_RELATION_PATTERN = /^(?:other|character)$/i;
const MIN_COMMON_NAME_LENGTH = 4;
/** A section named after a medium can cover several titles. */
const MEDIUM_HEADING_PATTERN = /^(?:ova|oad|劇場版|映画|(?:テレビ|tv|web|劇場)?アニメ版?)$/;

interface SynopsisSubject {
  titles: AnimeTitles & Pick<AnimeCache, 'airedFrom'>;
  /** Undefined when the catalogue's record failed to load. */
  relations: Relation[] | undefined;
  index: Pick<CatalogueIndex, 'getTitle'> | null | undefined;
}

type JapaneseSynopsis = Pick<AnimeCache, 'synopsisJa' | 'synopsisSource'>;

/** Keeps punctuation, which can be all that distinguishes a sequel (けいおん! and けいおん!!). */
const getExactName = (name: string) => foldWidthAndCase(name).replace(/\s/g, '').replaceAll('〜', '~');

/** Ignores what an adaptation adds to the name of its source work. */
const getWorkName = (name: string) => normalizeText(name.replace(/[[［].*?[\]］]|the animation$/gi, ''));

/** Removes a suffix such as " (アニメ)". */
const removeQualifier = (articleTitle: string) => articleTitle.replace(/ \([^()]+\)$/, '');

const listNames = ({ titleJa, titleRomaji, titleEn }: AnimeTitles) =>
  compact([titleJa, titleRomaji, titleEn]);

function hasCommonSubstring(left: string, right: string): boolean {
  const length = Math.min(MIN_COMMON_NAME_LENGTH, left.length, right.length);
  return (
    length > 0 &&
    range(left.length - length + 1).some((start) => right.includes(left.slice(start, start + length)))
  );
}

/** A parody or a commercial can link to the article of an unrelated work that mentions it. */
function isSeriesArticle(articleTitle: string, { titles, relations = [], index }: SynopsisSubject): boolean {
  const articleName = normalizeText(removeQualifier(articleTitle).replace(/シリーズ$/, ''));
  const relatedTitles = relations
    .filter(({ relation }) => !CROSSOVER_RELATION_PATTERN.test(relation))
    .flatMap(({ relatedId }) => index?.getTitle(relatedId) ?? []);
  const articlePrefix = articleName.slice(0, MIN_COMMON_NAME_LENGTH);
  return (
    listNames(titles).some((name) => hasCommonSubstring(articleName, normalizeText(name))) ||
    relatedTitles.flatMap(listNames).some((name) => normalizeText(name).startsWith(articlePrefix))
  );
}

/** An article's main plot starts with the first work that has the article's name. */
function isArticleSubject(articleTitle: string, { titles, relations, index }: SynopsisSubject): boolean {
  if (!relations) return false;
  const articleName = removeQualifier(articleTitle);
  const origins = relations.filter(({ relation }) => ORIGIN_RELATION_PATTERN.test(relation));
  const getKey = origins.length > 0 ? getExactName : getWorkName;
  const articleKey = getKey(articleName);
  // The catalogue gives some sequels the bare name of their series.
  const hasEarlierNamesake = origins.some(({ relatedId }) => {
    const origin = index?.getTitle(relatedId);
    if (origin?.airedFrom && titles.airedFrom && origin.airedFrom > titles.airedFrom) return false;
    return !origin || listNames(origin).some((name) => getKey(name).includes(articleKey));
  });
  return !hasEarlierNamesake && listNames(titles).some((name) => getKey(name) === articleKey);
}

/** Finds the one section that is named after the title, or after what the title adds to the article's name. */
function findSectionPlot({ articleTitle, sectionPlots }: SynopsisExcerpt, titleJa: string | null) {
  const name = normalizeText(titleJa ?? '');
  const articleName = normalizeText(removeQualifier(articleTitle));
  const matches = sectionPlots.filter(({ heading }) => {
    const key = normalizeText(heading);
    return (
      key &&
      key !== articleName &&
      !MEDIUM_HEADING_PATTERN.test(key) &&
      [key, articleName + key].includes(name)
    );
  });
  return matches.length === 1 ? matches[0] : undefined;
}

/** Prefers a plot that is the title's own. Seasons share an article, whose main plot has the scope `series`. */
export function selectSynopsis(excerpts: SynopsisExcerpt[], subject: SynopsisSubject): JapaneseSynopsis {
  const candidates = excerpts.flatMap((excerpt): JapaneseSynopsis | [] => {
    const { text, articleTitle, articleUrl } = excerpt;
    const section = findSectionPlot(excerpt, subject.titles.titleJa);
    if (!section && !isSeriesArticle(articleTitle, subject)) return [];
    const fragment = section ? `#${encodeURIComponent(section.heading.replaceAll(' ', '_'))}` : '';
    return {
      synopsisJa: section?.text ?? text,
      synopsisSource: {
        title: articleTitle,
        url: articleUrl + fragment,
        scope: section || isArticleSubject(articleTitle, subject) ? 'title' : 'series',
      },
    };
  });
  return (
    candidates.find(({ synopsisSource }) => synopsisSource?.scope === 'title') ??
    candidates[0] ?? { synopsisJa: null }
  );
}
