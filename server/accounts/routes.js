import { sessionRoutes } from './sessionRoutes.js';

export function accountRoutes(app, platform) {
  sessionRoutes(app, platform);
}

export function accountPages() {}
