import { useEffect, useRef } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { makeStyles, radius } from '../../../../shared/theme';

export const RING = 3;
/** An odd number of fades, so that it ends lit. */
const FADES = 3;
const FADE_MS = 350;

interface SpotlightProps {
  /** Where it lies in its parent. */
  frame: ViewStyle;
  onPlaced(view: View): void;
}

/** The ring around the device that the user came to find. It blinks once, to catch the eye. */
export function Spotlight({ frame, onPlaced }: SpotlightProps) {
  const styles = useStyles();
  const view = useRef<View>(null);
  const glow = useSharedValue(0.2);
  useEffect(() => glow.set(withRepeat(withTiming(1, { duration: FADE_MS }), FADES, true)), [glow]);
  const blinking = useAnimatedStyle(() => ({ opacity: glow.get() }));
  return (
    <View
      ref={view}
      onLayout={() => view.current && onPlaced(view.current)}
      style={[styles.place, frame]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.ring, blinking]} />
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  place: { position: 'absolute', pointerEvents: 'none' },
  ring: { borderWidth: RING, borderRadius: radius.sm, borderColor: theme.ink },
}));
