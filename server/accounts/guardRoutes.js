export function guardRoutes() {}
