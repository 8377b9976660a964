export function dashboardRoutes() {}
