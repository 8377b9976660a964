export const OFFLINE_AFTER_MS = 15 * 60_000;

/** Both are epoch milliseconds; `lastSeen` is null for a meter that has never reported. */
export const isOffline = (lastSeen, now) => lastSeen == null || now - lastSeen > OFFLINE_AFTER_MS;
