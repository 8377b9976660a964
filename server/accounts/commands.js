export function addAccountCommands() {}
