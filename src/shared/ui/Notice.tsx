import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLargeText } from '../hooks/useLargeText';
import { makeStyles, radius, space } from '../theme';
import type { Action } from './Banner';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  advice?: string;
  action?: Action;
  children?: ReactNode;
}

/** Stands where content would be: the empty, failed and offline states. */
export function Notice({ icon, title, advice, action, children }: NoticeProps) {
  const styles = useStyles();
  const largeText = useLargeText();
  useAnnouncement(title);
  return (
    <View style={[styles.notice, largeText && styles.tight]}>
      {!largeText && (
        <View style={styles.badge}>
          <Icon name={icon} size={28} />
        </View>
      )}
      <View role="status" accessible style={styles.words}>
        <Text variant="heading" style={styles.centred}>
          {title}
        </Text>
        {advice && (
          <Text tone="muted" style={styles.centred}>
            {advice}
          </Text>
        )}
      </View>
      {children}
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  tight: { paddingHorizontal: space.md, paddingVertical: space.lg },
  badge: { padding: space.lg, borderRadius: radius.lg, backgroundColor: theme.inset },
  words: { width: '100%', maxWidth: 360, gap: space.xs },
  centred: { textAlign: 'center' },
  action: { minWidth: 140 },
}));
