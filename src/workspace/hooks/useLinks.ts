import { useMemo } from 'react';
import { recordDetail } from '../../netbox/records/detail';
import { listPage, PAGE_ROWS } from '../../netbox/records/lists';
import type { RecordLink } from '../../netbox/records/model';
import { useStack, type Routes } from '../routes';
import { useWorkspace } from '../workspace';

/** Press handlers that open a record or a list. The request starts when the finger goes down. */
export function useLinks() {
  const { prefetch } = useWorkspace();
  const stack = useStack();
  return useMemo(
    () => ({
      toRecord: ({ type, id, display, host, highlight }: RecordLink) => ({
        onPressIn: () => prefetch(recordDetail({ type, id }), 'now'),
        onPress() {
          // A second tap lands after the first has moved the focus on.
          if (stack.isFocused()) stack.push('Detail', { type, id, display, host, highlight });
        },
      }),
      toList: (list: Routes['List']) => ({
        onPressIn: () => prefetch(listPage(list, { text: list.text, limit: PAGE_ROWS }), 'now'),
        onPress() {
          if (stack.isFocused()) stack.push('List', list);
        },
      }),
    }),
    [prefetch, stack],
  );
}
