import type { Page } from '@workout/core/api/route';
import type { ReactNode } from 'react';
import type { PagedQuery } from '../api';
import { ErrorNotice } from './error-notice';

interface PagedItemsProps<Item> {
  query: PagedQuery<Page<Item>>;
  emptyText: string;
  renderItem: (item: Item) => ReactNode;
}

export function PagedItems<Item>({ query, emptyText, renderItem }: PagedItemsProps<Item>): ReactNode {
  const items = query.data?.pages.flatMap((page) => page.items);
  return (
    <>
      <ErrorNotice error={query.error} />
      {items?.map(renderItem)}
      {query.isPending && <p className="placeholder">Loading…</p>}
      {items?.length === 0 && <p className="placeholder">{emptyText}</p>}
      {query.hasNextPage && (
        <button className="wide" onClick={() => void query.fetchNextPage()}>
          Load more
        </button>
      )}
    </>
  );
}
