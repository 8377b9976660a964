import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';

/** Query options that refresh while the screen is in view, and again on coming back to it. */
export function useWhileVisible(everyMs = 30_000) {
  const visible = useIsFocused();
  return { subscribed: visible, refetchInterval: visible && everyMs };
}

const joinPages = ({ pages }) => ({ ...pages[0], items: pages.flatMap((page) => page.items) });

/** A list of `{items, next}` pages. Its data is the first page, with the items of all loaded. */
export function usePagedQuery({ fetchPage, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: joinPages,
    ...options,
  });
}

export async function fetchAllPages(fetchPage) {
  const items = [];
  let cursor;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
}
