import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, TOUCH_TARGET } from '../theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** How a press shows: a grey ground for rows, or a fade for what has a colour of its own. */
  feedback?: 'ground' | 'fade';
}

/** React Native reports a press at once. react-native-web waits 50 ms unless it is told not to. */
const AT_ONCE = { delayPressIn: 0 };

/** Anything that can be tapped: big enough for a thumb, and it shows that it is pressed. */
export function Tappable({ style, feedback = 'ground', role = 'button', ...rest }: TappableProps) {
  const styles = useStyles();
  return (
    <Pressable
      {...AT_ONCE}
      {...rest}
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles[feedback],
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = makeStyles(theme => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  ground: { backgroundColor: theme.inset },
  fade: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
}));
