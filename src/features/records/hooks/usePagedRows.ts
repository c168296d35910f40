import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { failedWith } from '../../../netbox/failure';
import { distinctRows, listPage, PAGE_ROWS, type ListPage } from '../../../netbox/records/lists';
import type { ListQuery } from '../../../netbox/records/model';
import { useResource, useWorkspace } from '../../../workspace';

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
 * The rows of a list, a page at a time. Only what is in view is kept up to date, so refreshing
 * takes one call, or two where pages meet, however long the list has grown.
 */
export function usePagedRows(query: ListQuery, text: string) {
  const { reconcile, revalidate } = useWorkspace();
  const [pages, setPages] = useState<Pages>({});
  const [topOffset, setTopOffset] = useState(0);
  const [bottomOffset, setBottomOffset] = useState(0);
  const [wantedOffset, setWantedOffset] = useState(0);
  const { offsets, nextOffset, rows } = useMemo(() => chain(pages), [pages]);

  const pageAt = (offset: number) => listPage(query, { text, limit: PAGE_ROWS, offset });
  const isAdding = wantedOffset > 0 && wantedOffset === nextOffset;
  // The first page is always watched, which keeps it in memory.
  const first = useResource(pageAt(0), { priority: 'now', enabled: topOffset === 0 });
  const top = useResource(pageAt(topOffset), { enabled: topOffset > 0 });
  const bottom = useResource(pageAt(bottomOffset), { enabled: bottomOffset > 0 });
  const added = useResource(pageAt(wantedOffset), { priority: 'now', enabled: isAdding });

  const watched = { [wantedOffset]: added, [bottomOffset]: bottom, [topOffset]: top };
  const arrival = Object.entries(watched).find(
    ([at, { value }]) => value && value !== pages[Number(at)],
  );
  const viewed = bottom.failure ? bottom : top;
  // Without the first page the cache was cleared. Then, as with a lost permission, every row goes.
  const isVoid = !first.value || failedWith(viewed.failure, 'forbidden');
  if (isVoid && pages[0]) {
    setPages({});
    [setTopOffset, setBottomOffset, setWantedOffset].forEach(setOffset => setOffset(0));
  } else if (!isVoid && arrival) {
    setPages({ ...pages, [arrival[0]]: arrival[1].value });
  }

  // A record that was added or deleted moves every later row, so older pages no longer join up.
  const outdate = (offset: number) => reconcile(pageAt(offset), undefined);
  const count = top.value?.count;
  const outdateOthers = useEffectEvent(() => {
    const shifted = offsets.filter(at => count !== undefined && pages[at]?.count !== count);
    shifted.forEach(outdate);
    if (shifted.length > 0) revalidate();
  });
  useEffect(() => outdateOthers(), [count]);

  return {
    rows,
    count: pages[topOffset]?.count,
    viewed: { ...viewed, value: pages[0] },
    /** The page after the last row, where there is one. */
    next: nextOffset ? { ...added, failure: isAdding ? added.failure : null } : undefined,
    loadMore() {
      if (!nextOffset) return;
      outdate(nextOffset);
      setWantedOffset(nextOffset);
    },
    onRowsInView(indexes: number[]) {
      const offsetOf = (index: number) => offsets.filter(at => at <= index).at(-1) ?? 0;
      if (indexes.length === 0) return;
      setTopOffset(offsetOf(Math.min(...indexes)));
      setBottomOffset(offsetOf(Math.max(...indexes)));
    },
  };
}
