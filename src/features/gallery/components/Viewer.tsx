import { useCallback, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { ImageAttachment } from '../../../netbox/records/images';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { mostTextScale, space } from '../../../shared/theme';
import { Screen, Text } from '../../../shared/ui';
import { CachedLabel } from '../../../workspace';
import type { Size } from '../geometry';
import type { Paging } from '../hooks/usePager';
import { usePicture, type Picture } from '../hooks/usePicture';
import { namedPlaceText, sizeText } from '../wording';
import { Carousel } from './Carousel';
import { ViewerBar } from './ViewerBar';

interface ViewerProps {
  images: ImageAttachment[];
  /** The one in view. */
  image: ImageAttachment;
  paging: Paging;
  onRetry(): void;
}

export function Viewer({ image, ...carousel }: ViewerProps) {
  const { paging } = carousel;
  const [frame, setFrame] = useState<Size>();
  const [pictures, setPictures] = useState<Record<number, Picture | undefined>>({});
  const picture = pictures[image.id];
  // Keeps the strip's download going until there is a page to take it over.
  usePicture(image, !frame);
  useAnnouncement(namedPlaceText(image, paging.index, paging.count));

  const notePicture = useCallback(
    (id: number, found: Picture | undefined) => setPictures(known => ({ ...known, [id]: found })),
    [],
  );

  function noteFrame(event: LayoutChangeEvent) {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0) setFrame({ width, height });
  }

  // The name is shown whole nowhere else, so it may take more lines than a screen's title has.
  const heading = (
    <View style={styles.heading}>
      <Text
        variant="heading"
        role="heading"
        numberOfLines={3}
        maxFontSizeMultiplier={mostTextScale.header}
      >
        {image.name}
      </Text>
      <View style={styles.facts}>
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={mostTextScale.header}>
          {sizeText(image, picture)}
        </Text>
        <CachedLabel />
      </View>
    </View>
  );

  return (
    <View onAccessibilityEscape={paging.onClose} style={styles.fill}>
      <Screen back title={undefined} note={heading}>
        <View testID="viewer-frame" onLayout={noteFrame} style={styles.fill}>
          {frame && (
            <Carousel {...carousel} frame={frame} pixels={picture} onPicture={notePicture} />
          )}
        </View>
        <ViewerBar {...paging} />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: space.xs, paddingRight: space.md },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  fill: { flex: 1 },
});
