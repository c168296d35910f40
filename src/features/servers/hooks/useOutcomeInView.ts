import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { space } from '../../../shared/theme';

/** Keeps what came of Test & Save in view on a small screen, while the page grows around it. */
export function useOutcomeInView() {
  const page = useRef<ScrollView>(null);
  const fieldTops = useRef(new Map<string, number>());
  const faultyFields = useRef<string[]>(undefined);

  function scroll() {
    const tops = faultyFields.current?.map(name => fieldTops.current.get(name) ?? 0);
    if (!tops) return;
    if (tops.length > 0) page.current?.scrollTo({ y: Math.min(...tops) - space.sm });
    else page.current?.scrollToEnd();
  }

  return {
    pageProps: { ref: page, onContentSizeChange: scroll },
    placeField: (name: string, top: number) => fieldTops.current.set(name, top),
    /** Follows the first of these fields or, without any, the end of the page. */
    follow(fields: string[]) {
      faultyFields.current = fields;
      scroll();
    },
    release() {
      faultyFields.current = undefined;
    },
  };
}
