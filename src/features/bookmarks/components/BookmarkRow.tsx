import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { BookmarkTarget } from '../../../netbox/bookmarks';
import { kindOf } from '../../../netbox/kinds';
import { makeStyles, space, useTheme } from '../../../shared/theme';
import { ConfirmSheet, Icon, Row, Text } from '../../../shared/ui';
import { useLinks } from '../../../workspace';

const SWIPE_DISTANCE = 120;

interface BookmarkRowProps {
  bookmark: BookmarkTarget;
  /** Absent while bookmarks cannot be changed. */
  onDelete: (() => void) | undefined;
}

/** A tap opens the record, and a swipe to the left deletes the bookmark. */
export function BookmarkRow({ bookmark: { display, link, isGone }, onDelete }: BookmarkRowProps) {
  const { t } = useTranslation();
  const { toRecord } = useLinks();
  const styles = useStyles();
  const theme = useTheme();
  const [swiping, setSwiping] = useState(false);
  const [asking, setAsking] = useState(false);
  const opening = link ? toRecord(link) : { onPress: () => setAsking(true) };

  return (
    <Swipeable
      enabled={onDelete !== undefined}
      rightThreshold={SWIPE_DISTANCE * 0.75}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableWillOpen={onDelete}
      containerStyle={swiping && styles.behind}
      renderRightActions={() => (
        <View style={styles.action} aria-hidden>
          <Icon name="delete" color={theme.danger} />
          <Text variant="strong" tone="danger">
            {t('common.delete')}
          </Text>
        </View>
      )}
    >
      <Row
        {...opening}
        // The end of a swipe is not a tap.
        onPress={() => swiping || opening.onPress()}
        title={display}
        subtitle={isGone ? t('failures.gone.title') : link?.host?.display}
        mono={link ? kindOf(link.type).mono : false}
        cue="chevron_right"
        accessibilityActions={onDelete && [{ name: 'delete', label: t('bookmarks.remove') }]}
        onAccessibilityAction={onDelete}
      />
      {asking && onDelete && (
        <ConfirmSheet
          title={t('failures.gone.title')}
          message={t('failures.gone.advice')}
          confirmLabel={t('bookmarks.remove')}
          onConfirm={onDelete}
          onClose={() => setAsking(false)}
        />
      )}
    </Swipeable>
  );
}

const useStyles = makeStyles(theme => ({
  behind: { backgroundColor: theme.hues.red.wash },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SWIPE_DISTANCE,
    gap: space.xs,
  },
}));
