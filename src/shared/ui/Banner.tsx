import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLargeText } from '../hooks/useLargeText';
import { column, radius, space, useTheme } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const LOOKS = {
  info: { hue: 'gray', icon: 'info' },
  warning: { hue: 'yellow', icon: 'warning' },
  danger: { hue: 'red', icon: 'error' },
} as const;

export interface Action {
  label: string;
  onPress(): void;
  busy?: boolean;
}

interface BannerProps {
  tone: keyof typeof LOOKS;
  title: string;
  /** What to do about it. */
  advice?: string;
  action?: Action;
}

export function Banner({ tone, title, advice, action }: BannerProps) {
  const { hue, icon } = LOOKS[tone];
  const { ink, wash } = useTheme().hues[hue];
  const largeText = useLargeText();
  useAnnouncement(title);
  return (
    <View style={[styles.banner, { backgroundColor: wash }]}>
      <View style={[styles.message, !advice && styles.brief]} role="alert" accessible>
        {!largeText && <Icon name={icon} size={20} color={ink} />}
        <View style={styles.words}>
          <Text variant="strong" style={{ color: ink }}>
            {title}
          </Text>
          {advice && <Text variant="caption">{advice}</Text>}
        </View>
      </View>
      {action && <Button variant="plain" {...action} />}
    </View>
  );
}

/** A banner across the top of a screen, with the page's margins. */
export function ScreenBanner(props: BannerProps) {
  return (
    <View style={styles.margins}>
      <Banner {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.md,
  },
  message: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 220,
    gap: space.sm,
    padding: space.md,
  },
  brief: { flexBasis: 180 },
  margins: { ...column, paddingHorizontal: space.md, paddingVertical: space.sm },
  words: { flex: 1, gap: 2 },
});
