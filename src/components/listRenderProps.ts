import { LIST_FOCUS_PROPS } from './listFocusProps';

/** For a FlashList that fills a screen. */
export const LIST_RENDER_PROPS = {
  ...LIST_FOCUS_PROPS,
  /** The default on phones. The default on web mounts twice as many hidden rows. */
  drawDistance: 250,
  /** Each batch forces a layout, and the default of two rows needs several for one screenful. */
  overrideProps: { initialDrawBatchSize: 6 },
};
