export function meteringRoutes() {}
