const PLOT_HEADINGS = ['あらすじ', 'ストーリー', '物語'];
/** A plot section often continues to the ending of the source work, so only its start is shown. */
export const MAX_EXCERPT_LENGTH = 400;

interface Section {
  level: number;
  heading: string;
  paragraphs: string[];
  parent: Section | undefined;
}

function splitSections(extract: string): Section[] {
  const sections: Section[] = [];
  for (const line of extract.split('\n').map((text) => text.trim())) {
    const [, marker, heading = ''] = /^(={2,6})([^=].*)\1$/.exec(line) ?? [];
    if (marker) {
      const parent = sections.filter(({ level }) => level < marker.length).at(-1);
      sections.push({ level: marker.length, heading: heading.trim(), paragraphs: [], parent });
    } else if (line) sections.at(-1)?.paragraphs.push(line);
  }
  return sections;
}

/** Includes the subsections, which can hold all of a section's text. */
function getSectionText(sections: Section[], section: Section): string {
  const startIndex = sections.indexOf(section);
  const endIndex = sections.findIndex(({ level }, index) => index > startIndex && level <= section.level);
  return sections
    .slice(startIndex, endIndex < 0 ? undefined : endIndex)
    .flatMap(({ paragraphs }) => paragraphs)
    .join('\n');
}

function truncateAtSentence(text: string): string {
  if (text.length <= MAX_EXCERPT_LENGTH) return text;
  const prefix = [...text].slice(0, MAX_EXCERPT_LENGTH - 1).join('');
  const completeSentences = /^.*(?:[。！？][」』）]?|\n)/s.exec(prefix)?.[0];
  return completeSentences?.trim() ?? `${prefix}…`;
}

/** 物語 and ストーリー also end the names of works ("化物語"), so they count only as a word of their own. */
function isCompoundPlotHeading(heading: string): boolean {
  return /あらすじ|(?:^|[・、/／&＆\sとの]|および|及び)(?:ストーリー|物語)(?:$|[・、/／&＆\sと(（]|の?概[要略]|および|及び)/.test(
    heading,
  );
}

/** Returns the start of the plot section of a plain-text article, or null when it has none or an empty one. */
export function extractPlot(extract: string): string | null {
  const sections = splitSections(extract);
  const text = [
    ...PLOT_HEADINGS.flatMap((name) => sections.filter(({ heading }) => heading === name)),
    ...sections.filter(({ heading }) => isCompoundPlotHeading(heading)),
  ]
    .map((section) => getSectionText(sections, section))
    .find(Boolean);
  return text ? truncateAtSentence(text) : null;
}

function isWithinPlot(section: Section | undefined): boolean {
  return section !== undefined && (isCompoundPlotHeading(section.heading) || isWithinPlot(section.parent));
}

/** Returns each subsection of a plot section, and each plot subsection under the heading of its parent. */
export function extractSectionPlots(extract: string): { heading: string; text: string }[] {
  const sections = splitSections(extract);
  return sections.filter(isWithinPlot).flatMap((section) => {
    const heading = isWithinPlot(section.parent) ? section.heading : section.parent?.heading;
    const text = truncateAtSentence(getSectionText(sections, section));
    return heading && text ? [{ heading, text }] : [];
  });
}
