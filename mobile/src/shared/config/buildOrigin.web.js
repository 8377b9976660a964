export const buildOrigin = () => window.location.origin;
