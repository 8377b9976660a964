export function invoiceRoutes() {}
