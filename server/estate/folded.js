/** Text without the differences that a reader would not see as another name: case, width, spacing. */
export const folded = (text) => text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
