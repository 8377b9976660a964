export const space = { tight: 6, snug: 8, between: 12, inset: 16, screen: 20, loose: 24 };

export const radius = { control: 8, card: 12, pill: 20 };

export const TOUCH_TARGET = 44;

/** Content stops widening here, on tablets and in desktop browsers. */
export const PAGE_WIDTH = 720;
