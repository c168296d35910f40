import type { Item } from './dataset';
import { pageReply, type Call, type Reply } from './reply';

function choices(call: Call, set: Item): Reply {
  const wanted = call.url.searchParams.get('q')?.toLowerCase() ?? '';
  const found = (set.extra_choices as [string, string][]).filter(choice =>
    choice.some(text => text.toLowerCase().includes(wanted)),
  );
  return pageReply(call, found, ([id, display]) => ({ id, display }));
}

/** What NetBox serves below a record's own URL, by endpoint and name. */
export const ACTIONS: Record<string, (call: Call, record: Item) => Reply> = {
  'extras/custom-field-choice-sets/choices': choices,
};
