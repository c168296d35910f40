import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme';
import outlines from './icons.json';

export type IconName = keyof typeof outlines;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A Material Symbol. It is decoration: the control around it carries the name. */
export const Icon = memo(function Icon({ name, size = 22, color }: IconProps) {
  const theme = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 -960 960 960" style={styles.icon} aria-hidden>
      <Path d={outlines[name]} fill={color ?? theme.muted} />
    </Svg>
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
