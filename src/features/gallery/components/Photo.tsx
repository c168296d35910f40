import { Image, PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { fitted, type Size } from '../geometry';
import type { Picture } from '../hooks/usePicture';
import type { Zoom } from '../hooks/useZoom';

/** The most pixels that are decoded: 64 MB of them. Android cannot draw 100 MB. */
const MOST_PIXELS = { width: 4096, height: 4096 };

export interface PhotoProps {
  picture: Picture;
  label: string;
  frame: Size;
  index: number;
  zoom: Zoom;
  /** Whether it is zoomed, and so needs all its pixels. */
  detailed: boolean;
}

/** A picture fitted into the frame, which follows the zoom while that is on its page. */
export function Photo({ picture, label, frame, index, zoom, detailed }: PhotoProps) {
  const { page, scale, x, y } = zoom;
  const shown = fitted(picture, frame);
  const zoomStyle = useAnimatedStyle(() => {
    const isOwn = page.get() === index;
    return {
      transform: [
        { translateX: isOwn ? x.get() : 0 },
        { translateY: isOwn ? y.get() : 0 },
        { scale: isOwn ? scale.get() : 1 },
      ],
    };
  });
  return (
    <Animated.View
      role="img"
      aria-label={label}
      accessible
      accessibilityIgnoresInvertColors
      style={[styles.photo, shown, zoomStyle]}
    >
      <Image
        // Android does not decode again when turning the phone makes the view larger.
        key={frame.width}
        source={{ uri: picture.uri }}
        onError={picture.onError}
        fadeDuration={0}
        style={shown}
      />
      {detailed && <Detail picture={picture} shown={shown} />}
    </Animated.View>
  );
}

/**
 * Phones decode a file at the size of its view, which blurs under zoom. This copy is laid out at
 * the file's own size and scaled down over the first, which shows until it is ready.
 */
function Detail({ picture, shown }: { picture: Picture; shown: Size }) {
  const most = fitted(picture, MOST_PIXELS);
  const isWhole = picture.width <= most.width;
  const pixels = isWhole ? picture : most;
  const width = pixels.width / PixelRatio.get();
  const height = pixels.height / PixelRatio.get();
  if (width <= shown.width) return null;
  return (
    <Image
      source={{ uri: picture.uri }}
      resizeMethod={isWhole ? 'none' : 'resize'}
      fadeDuration={0}
      style={[styles.detail, { width, height, transform: [{ scale: shown.width / width }] }]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  detail: { position: 'absolute' },
});
