import { Children, useCallback, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import { requiredContext } from '../../../shared/requiredContext';
import { Page, type PageProps } from '../../../shared/ui';

const SCREENS_AHEAD = 2;
const STEP = 2;

type Reveal = (view: View, offsetY: number) => void;

const [RevealContext, useReveal] = requiredContext<Reveal>('GrowingPage');
/** Gives the function that scrolls the page to a point some way down one of its views. */
export { useReveal };

interface GrowingPageProps extends PageProps {
  /** How many children to draw at once. */
  eager: number;
}

/** A page that draws its children as they come near, so that those far below load nothing. */
export function GrowingPage({ eager, children, onScroll, ...page }: GrowingPageProps) {
  const { height } = useWindowDimensions();
  const blocks = Children.toArray(children);
  const [mounted, setMounted] = useState(eager);
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const measures = useRef({ scrolled: 0, end: 0 });

  function note(change: Partial<typeof measures.current>) {
    const { scrolled, end } = Object.assign(measures.current, change);
    const isEndNear = end - scrolled < SCREENS_AHEAD * height;
    if (isEndNear && mounted < blocks.length) setMounted(mounted + STEP);
  }

  const reveal = useCallback<Reveal>(
    (view, offsetY) => {
      if (!content.current) return;
      view.measureLayout(content.current, (_, top) =>
        scroller.current?.scrollTo({ y: Math.max(0, top + offsetY - height / 3), animated: false }),
      );
    },
    [height],
  );

  return (
    <Page
      {...page}
      ref={scroller}
      scrollEventThrottle={50}
      onContentSizeChange={(_, end) => note({ end })}
      onScroll={event => {
        note({ scrolled: event.nativeEvent.contentOffset.y });
        onScroll?.(event);
      }}
    >
      <View ref={content} collapsable={false}>
        <RevealContext value={reveal}>{blocks.slice(0, mounted)}</RevealContext>
        {/* Laid out anew after each step, even one whose children drew nothing. */}
        <View
          key={mounted}
          style={styles.marker}
          onLayout={event => note({ end: event.nativeEvent.layout.y })}
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ marker: { height: 1 } });
