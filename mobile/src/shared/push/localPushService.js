function channel() {
  const handlers = new Set();
  return {
    listen(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emit(notification) {
      handlers.forEach((handler) => handler(notification));
      return handlers.size > 0;
    },
  };
}

/** The PushService with no push system behind it: it emits only what `deliver` and `tap` script. */
export function createLocalPushService({ token = null, denied = false } = {}) {
  const [arrivals, taps] = [channel(), channel()];
  let heldTap = null;
  return {
    register: async () => (denied ? null : token),
    isDenied: async () => denied,
    onNotification: arrivals.listen,
    onTap(handler) {
      if (heldTap) handler(heldTap);
      heldTap = null;
      return taps.listen(handler);
    },
    forget: async () => {},

    deliver: arrivals.emit,
    tap(notification) {
      if (!taps.emit(notification)) heldTap = notification;
    },
  };
}
