export function addBackupCommands() {}
