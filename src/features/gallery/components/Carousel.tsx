import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { ImageAttachment } from '../../../netbox/records/images';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { column, makeStyles, space } from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import type { Size } from '../geometry';
import { usePager, type Paging } from '../hooks/usePager';
import { useViewerGestures } from '../hooks/useViewerGestures';
import { useZoom } from '../hooks/useZoom';
import { Slide, type SlideProps } from './Slide';

interface CarouselProps extends Pick<SlideProps, 'frame' | 'onPicture' | 'onRetry'> {
  images: ImageAttachment[];
  paging: Paging;
  /** The size of the image in view, once it shows. */
  pixels: Size | undefined;
}

/** The image in view and its two neighbours, under the user's fingers. */
export function Carousel({ images, paging, pixels, ...slide }: CarouselProps) {
  const styles = useStyles();
  const { index } = paging;
  const { zoom, zoomed } = useZoom(slide.frame, pixels, index);
  const { pager, rowStyle } = usePager(slide.frame, paging);
  const gesture = useViewerGestures(zoom, pager);
  const description = images[index]?.description;
  const isTight = useLargeText() || slide.frame.height < slide.frame.width;
  // In a tight frame the description would cover the notice that stands in for a missing image.
  const isInTheWay = zoomed || (!pixels && isTight);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, rowStyle]}>
          {images.map(
            (image, place) =>
              Math.abs(place - index) <= 1 && (
                <Slide
                  {...slide}
                  key={image.id}
                  image={image}
                  index={place}
                  isCurrent={place === index}
                  detailed={place === index && zoomed}
                  pager={pager}
                  zoom={zoom}
                />
              ),
          )}
        </Animated.View>
        {/* It lies over the frame, so that images with and without one are fitted alike. */}
        {description && !isInTheWay ? (
          <View style={styles.description}>
            <Text style={styles.words}>{description}</Text>
          </View>
        ) : null}
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(theme => ({
  fill: { flex: 1, overflow: 'hidden' },
  description: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    backgroundColor: theme.scrim,
    pointerEvents: 'none',
  },
  words: { ...column, paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
