import { useDeferredValue } from 'react';

/** The first `count` items for a screen's first paint, and then all, drawn so as to yield to taps. */
export const useFirstFew = (items, count) =>
  useDeferredValue(items.length, count) > count ? items : items.slice(0, count);
