import type { HttpClient, HttpRequest } from './http-client';

const maxPageSize = 1000;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Follows `nextCursor` to the end; resolves to the first page with every item. */
export async function fetchAllPages<Item>(
  http: HttpClient,
  request: HttpRequest,
): Promise<Page<Item>> {
  const fetchPage = (cursor?: string): Promise<Page<Item>> =>
    http.request({
      ...request,
      params: { ...request.params, cursor, limit: maxPageSize },
    });

  const firstPage = await fetchPage();
  const items = [...firstPage.items];
  let page = firstPage;
  while (page.nextCursor) {
    page = await fetchPage(page.nextCursor);
    items.push(...page.items);
  }
  return { ...firstPage, items, nextCursor: null };
}
