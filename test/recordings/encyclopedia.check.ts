import type { RecordingsContext } from './RecordingsCheck';
import { runWithReplayServer } from './runWithReplayServer';
import { createMediaWikiProvider } from '../../functions/src/providers/mediawiki/createMediaWikiProvider';
import { extractPlot } from '../../functions/src/providers/mediawiki/extractPlot';

/** The recorded articles are English, so each heading in turn is renamed to the Japanese plot heading. */
function checkHeadingSyntax(context: RecordingsContext, files: string[]) {
  const extracts = files.flatMap((file) => {
    const { query } = context.readJson(file) as { query: { pages: Record<string, { extract?: string }> } };
    return Object.values(query.pages).flatMap(({ extract }) => extract ?? []);
  });
  const results = extracts.flatMap((extract) =>
    [...extract.matchAll(/^(=+) .+ =+\n+([^=\n].{9})/gm)].map(
      ({ 0: match, 1: marker, 2: textStart = '', index }) => {
        const heading = `${marker} あらすじ ${marker}`;
        const renamedExtract = `${extract.slice(0, index)}${heading}\n${textStart}${extract.slice(index + match.length)}`;
        return extractPlot(renamedExtract)?.startsWith(textStart.trim());
      },
    ),
  );
  context.reportShare(
    'recorded sections found under a plot heading',
    results.filter(Boolean).length,
    results.length,
    1,
  );
}

export default function checkEncyclopedia(context: RecordingsContext): Promise<void> {
  return runWithReplayServer('encyclopedia', async (replayResponse) => {
    const files = context.listFiles('wikipedia').filter((file) => file.endsWith('.json'));
    let correctCount = 0;
    for (const file of files) {
      const { value } = await replayResponse({ status: 200, body: context.readText(file) }, (config) =>
        createMediaWikiProvider(config).getSynopsis('Article'),
      );
      if (value === null) correctCount++;
    }
    context.reportShare(
      'bodies without a plot that parse and give no synopsis',
      correctCount,
      files.length,
      1,
    );
    checkHeadingSyntax(context, files);
  });
}
