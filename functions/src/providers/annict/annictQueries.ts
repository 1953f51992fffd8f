// `searchWorks` has no default order and no default page size, so every query sets both.

const WORK_FIELDS = 'annictId title malAnimeId syobocalTid';
const BY_WATCHERS = 'orderBy: { field: WATCHERS_COUNT, direction: DESC }';
const BY_SORT_NUMBER = 'orderBy: { field: SORT_NUMBER, direction: ASC }';

export const WORK_NAMES_QUERY = `
  query WorkNames($after: String) {
    searchWorks(first: 500, after: $after, orderBy: { field: CREATED_AT, direction: ASC }) {
      nodes { ${WORK_FIELDS} titleKana twitterHashtag }
      pageInfo { hasNextPage endCursor }
    }
  }`;

// Watcher counts change between pages; creation times do not.
export const SEASON_WORKS_QUERY = `
  query SeasonWorks($seasons: [String!], $after: String) {
    searchWorks(seasons: $seasons, first: 200, after: $after, orderBy: { field: CREATED_AT, direction: ASC }) {
      nodes { ${WORK_FIELDS} }
      pageInfo { hasNextPage endCursor }
    }
  }`;

// `roleOther` is declared non-null but is null for a standard role such as 監督, which turns the whole node
// into null with an error. It is therefore selected in a second list, whose null nodes lose nothing.
export const WORK_DETAIL_QUERY = `
  query WorkDetail($annictIds: [Int!]) {
    searchWorks(annictIds: $annictIds, first: 1, ${BY_WATCHERS}) {
      nodes {
        ${WORK_FIELDS} officialSiteUrl twitterUsername wikipediaUrl
        episodes(first: 3000, ${BY_SORT_NUMBER}) { nodes { number numberText title } }
        casts(first: 2000, ${BY_SORT_NUMBER}) { nodes { name character { name } } }
        staffs(first: 200, ${BY_SORT_NUMBER}) { nodes { annictId name roleText } }
        otherRoles: staffs(first: 200, ${BY_SORT_NUMBER}) { nodes { annictId roleOther } }
      }
    }
  }`;
