import { useDeferredValue } from 'react';

/** The default on phones. The default on web mounts twice as many hidden rows. */
const DRAW_DISTANCE = 250;
/** Each batch forces a layout, and the default of two rows needs several for one screenful. */
const FIRST_BATCH = { initialDrawBatchSize: 6 };

/** Returns the FlashList props that paint the visible rows before the others are mounted. */
export function useListRenderProps() {
  return { drawDistance: useDeferredValue(DRAW_DISTANCE, 0), overrideProps: FIRST_BATCH };
}
