import type { QueryResult } from './queryResult';

/** What a screen needs of a paged list. A TanStack infinite query result satisfies it. */
export interface PagedQueryResult<Data> extends QueryResult<Data> {
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => Promise<unknown>;
}

/** An item that moved between two page requests is in both responses; it is listed once. */
export function mergePages<Item extends { id: string }>(data: {
  pages: { items: Item[] }[];
}): Item[] {
  const items = data.pages.flatMap(page => page.items);
  return [...new Map(items.map(item => [item.id, item])).values()];
}
