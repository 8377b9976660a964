export function addImportCommands() {}
