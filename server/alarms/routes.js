export function alarmRoutes() {}
