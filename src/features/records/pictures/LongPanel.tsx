import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { numberText } from '../../../shared/format';
import { Button, Panel } from '../../../shared/ui';

const FIRST_ROWS = 8;
const FURTHER_ROWS = 50;

interface LongPanelProps<T> {
  items: T[];
  rowFor(item: T): ReactElement;
}

/** A panel of what may be hundreds of rows: the first few, and more on request. */
export function LongPanel<T>({ items, rowFor }: LongPanelProps<T>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_ROWS);
  const left = items.length - shown;
  return (
    <Panel>
      {items.slice(0, shown).map(rowFor)}
      {left > 0 && (
        <Button
          variant="plain"
          label={t('records.showMoreOf', { left: numberText(left) })}
          onPress={() => setShown(shown + FURTHER_ROWS)}
        />
      )}
    </Panel>
  );
}
