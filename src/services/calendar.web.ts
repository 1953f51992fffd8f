/** A browser has no event dialog. */
export function createCalendarService(): null {
  return null;
}
