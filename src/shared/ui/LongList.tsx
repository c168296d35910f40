import { FlashList, type FlashListProps } from '@shopify/flash-list';

/** A screenful in one pass. By default FlashList lays the first rows out two at a time. */
const FIRST_BATCH = { initialDrawBatchSize: 12 };

/** A row that a refresh adds at the top should show, not wait above the view. */
const STAY_AT_OFFSET = { disabled: true };

/** A list of any length, which mounts only the rows near the view. */
export function LongList<T>(props: FlashListProps<T>) {
  return (
    <FlashList
      overrideProps={FIRST_BATCH}
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
