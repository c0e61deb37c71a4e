import { getData } from '@/net/http';

import type { Page } from './usePagedQuery';

const MAX_PAGE_SIZE = 250;

/** Fetches a list that is needed whole, for a picker or a total. */
export async function fetchAllPages<Item>(
  fetchPage: (query: { cursor: string | null; limit: number }) => Promise<{ data: Page<Item> }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await getData(fetchPage({ cursor, limit: MAX_PAGE_SIZE }));
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
