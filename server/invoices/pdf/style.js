// Lengths are points on an A4 page.
export const PAGE = { left: 48, right: 547, width: 499, top: 48, bottom: 778, footer: 796 };

export const COLOURS = {
  text: '#1e293b',
  secondary: '#5b6b82',
  border: '#d9dee5',
  brand: '#0369a1',
  tint: '#f0f9ff',
  bar: '#0ea5e9',
  warning: '#b45309',
};

export const TYPE = {
  title: { size: 22, bold: true, colour: COLOURS.brand },
  lead: { size: 14, bold: true },
  strong: { size: 10, bold: true },
  body: { size: 9.5 },
  small: { size: 8.5 },
  figure: { size: 9.5, figures: true },
  label: { size: 8, bold: true, colour: COLOURS.secondary },
  note: { size: 8.5, colour: COLOURS.secondary },
  warning: { size: 8.5, colour: COLOURS.warning },
  tiny: { size: 7, colour: COLOURS.secondary },
};

export const FULL_WIDTH = { x: PAGE.left, width: PAGE.width };
export const LEFT_HALF = { x: PAGE.left, width: 235 };
export const RIGHT_HALF = { x: PAGE.right - 235, width: 235 };
