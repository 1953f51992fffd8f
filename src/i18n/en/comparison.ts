export const comparison = {
  absent: 'Not in the library',
  progress: '{{watchedEpisodes, number}} / {{episodesTotal}} episodes',
  score: 'Score {{score}}',
  topRank: 'No. {{rank}} in the Top 10',
  started: 'Started {{date}}',
  finished: 'Finished {{date}}',
  stopped: 'Stopped {{date}}',
  rewatchCount_one: '{{count, number}} rewatch',
  rewatchCount_other: '{{count, number}} rewatches',
  tags: 'Tags: {{tags}}',
  note: 'Note: {{note}}',
  edited: 'Edited {{time}}',
} as const;
