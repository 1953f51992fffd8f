/** A phone orders the focus by position on the screen. */
export const LIST_FOCUS_PROPS = {};
