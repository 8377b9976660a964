export function noticeRoutes() {}
