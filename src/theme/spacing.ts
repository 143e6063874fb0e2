// All lengths are in density-independent pixels.

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };

export const PAGE_MARGIN = SPACING.lg;
export const EDITOR_MARGIN = SPACING.md;

export const TOUCH_TARGET = 48;
export const EDITOR_TOUCH_TARGET = 44;

export const HAIRLINE = 1;

/** Pages and sheets are centered at this width in wider windows, at normal text size. */
export const MAX_CONTENT_WIDTH = 560;
