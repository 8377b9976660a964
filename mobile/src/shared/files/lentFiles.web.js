/** A browser is handed files from memory, so there are no copies to erase. */
export function eraseLentFiles() {}
