import { useMemo, useState } from 'react';
import { distinctRows, listPage, PAGE_ROWS, type ListPage } from '../../../netbox/records/lists';
import type { ListQuery } from '../../../netbox/records/model';
import { useResource } from '../../../workspace';

type Pages = Record<number, ListPage | undefined>;

/** The pages that follow on from the first, and the offset of the one still to load. */
function chain(pages: Pages) {
  const offsets: number[] = [];
  let nextOffset: number | null = 0;
  while (nextOffset !== null && pages[nextOffset]) {
    offsets.push(nextOffset);
    nextOffset = pages[nextOffset]?.nextOffset ?? null;
  }
  return { offsets, nextOffset, rows: distinctRows(offsets.flatMap(at => pages[at]?.rows ?? [])) };
}

/**
 * The rows of a list, a page at a time. Only the page in view is kept up to date, so refreshing
 * takes one call however long the list has grown.
 */
export function usePagedRows(query: ListQuery, text: string) {
  const [pages, setPages] = useState<Pages>({});
  const [viewedOffset, setViewedOffset] = useState(0);
  const [wantedOffset, setWantedOffset] = useState<number | null>(null);
  const { offsets, nextOffset, rows } = useMemo(() => chain(pages), [pages]);

  const pageAt = (offset: number) => listPage(query, { text, limit: PAGE_ROWS, offset });
  const isAdding = wantedOffset !== null && wantedOffset === nextOffset;
  const viewed = useResource(pageAt(viewedOffset), { priority: viewedOffset ? 'soon' : 'now' });
  const added = useResource(pageAt(wantedOffset ?? 0), { priority: 'now', enabled: isAdding });

  if (viewed.value && viewed.value !== pages[viewedOffset]) {
    setPages({ ...pages, [viewedOffset]: viewed.value });
  } else if (isAdding && added.value) {
    setPages({ ...pages, [wantedOffset]: added.value });
  } else if (!viewed.value && (viewed.failure || viewedOffset === 0) && pages[0]) {
    // The permission was lost, or the cache cleared. Either way these rows go too.
    setPages({});
    setViewedOffset(0);
  }

  return {
    rows,
    count: pages[viewedOffset]?.count,
    viewed,
    /** The page after the last row, where there is one. */
    next: nextOffset ? { ...added, failure: isAdding ? added.failure : null } : undefined,
    loadMore: () => nextOffset && setWantedOffset(nextOffset),
    onRowInView: (index: number) => setViewedOffset(offsets.filter(at => at <= index).at(-1) ?? 0),
  };
}
