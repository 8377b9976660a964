import { createLocalPushService } from './localPushService';

/** A browser gets no pushes. An open page shows notices all the same, from the server's feed. */
export const pushService = createLocalPushService();
