export function estateRoutes() {}
