export const switchThumb = (color) => ({ thumbColor: color });
