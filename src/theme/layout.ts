export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 } as const;

export const radii = { tag: 6, cover: 8, input: 10, card: 12, panel: 16, sheet: 20, pill: 999 } as const;

export const breakpoints = { phone: 360, tablet: 768, desktop: 1024 } as const;

export const contentWidths = { dialog: 500, text: 760, page: 1200 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Width divided by height. */
export const COVER_ASPECT_RATIO = 2 / 3;

/** The bottom padding that lets a list's last row scroll clear of the undo toast. */
export const TOAST_CLEARANCE = 72;
