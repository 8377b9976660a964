import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export const reportReachable = (reachable) => onlineManager.setOnline(reachable);

const subscribe = (listener) => onlineManager.subscribe(listener);
const isOnline = () => onlineManager.isOnline();

/** False without a network, and from a timeout or dropped connection until the server answers. */
export const useOnline = () => useSyncExternalStore(subscribe, isOnline);
