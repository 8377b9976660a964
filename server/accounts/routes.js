export function accountRoutes() {}
export function accountPages() {}
