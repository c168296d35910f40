import type { ReactElement } from 'react';
import { Panel } from '../../../shared/ui';
import { useFirstFew } from '../hooks/useFirstFew';

interface LongPanelProps<T> {
  items: T[];
  rowFor(item: T): ReactElement;
}

/** A panel of what may be hundreds of rows: the first few, and more on request. */
export function LongPanel<T>({ items, rowFor }: LongPanelProps<T>) {
  const { shown, more } = useFirstFew(items);
  return (
    <Panel>
      {shown.map(rowFor)}
      {more}
    </Panel>
  );
}
