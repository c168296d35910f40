import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { numberText } from '../../../shared/format';
import { Button } from '../../../shared/ui';

const FIRST = 8;
const FURTHER = 50;

/** The first few of what may be hundreds of items, and the button that shows more. */
export function useFirstFew<T>(items: T[]) {
  const { t } = useTranslation();
  const [count, setCount] = useState(FIRST);
  const left = items.length - count;
  const more = left > 0 && (
    <Button
      variant="plain"
      label={t('records.showMoreOf', { left: numberText(left) })}
      onPress={() => setCount(count + FURTHER)}
    />
  );
  return { shown: items.slice(0, count), more };
}
