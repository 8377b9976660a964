export const space = { xs: 6, sm: 8, md: 12, lg: 16, screen: 20, xl: 24 };

export const radius = { control: 8, card: 12, pill: 20 };

export const TOUCH_TARGET = 44;

/** Content stops widening here, on tablets and in desktop browsers. */
export const PAGE_WIDTH = 720;
