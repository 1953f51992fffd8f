import { createContext } from 'react';

/**
 * True inside a list that is the same for every viewer. Its covers load alike for every title, because
 * the omitted requests for stored covers would reveal which titles are in the library. For the same
 * reason, a list whose order or row heights depend on the library needs `usePrefetchedCovers`.
 */
export const PublicListContext = createContext(false);
