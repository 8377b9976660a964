export function addSetupCommand() {}
