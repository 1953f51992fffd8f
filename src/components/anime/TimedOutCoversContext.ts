import { createContext } from 'react';

/** The ids of the titles whose covers are drawn as missing, because an image capture has stopped waiting. */
export const TimedOutCoversContext = createContext<readonly number[]>([]);
