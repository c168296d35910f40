import { Image, StyleSheet, View } from 'react-native';
import type { ImageAttachment } from '../../../netbox/records/images';
import { dotted } from '../../../shared/format';
import { makeStyles, radius, space } from '../../../shared/theme';
import { Icon, Tappable, Text } from '../../../shared/ui';
import { usePicture } from '../hooks/usePicture';
import { faultNotice } from '../wording';
import { DownloadMeter } from './DownloadMeter';

/** Three fit on a phone, and the edge of a fourth shows that there are more. */
export const THUMBNAIL_WIDTH = 104;

interface ThumbnailProps {
  image: ImageAttachment;
  label: string;
  /** Whether it is near enough to the view to be fetched. */
  wanted: boolean;
  onPress(): void;
}

export function Thumbnail({ image, label, wanted, onPress }: ThumbnailProps) {
  const styles = useStyles();
  const { picture, progress, fault } = usePicture(image, wanted);
  const notice = fault && faultNotice(fault);
  return (
    <Tappable
      aria-label={dotted(label, notice?.title)}
      feedback="fade"
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.window}>
        {picture && (
          <Image
            testID="thumbnail"
            source={{ uri: picture.uri }}
            onError={picture.onError}
            accessibilityIgnoresInvertColors
            style={styles.picture}
          />
        )}
        {progress && (
          <View style={styles.meter}>
            <DownloadMeter {...progress} />
          </View>
        )}
        {notice && <Icon name={notice.icon} />}
      </View>
      <Text variant="label" numberOfLines={1} style={styles.name}>
        {image.name}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(theme => ({
  tile: {
    width: THUMBNAIL_WIDTH,
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: theme.line,
    borderRadius: radius.md,
    backgroundColor: theme.panel,
  },
  window: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.inset,
  },
  picture: { position: 'absolute', width: '100%', height: '100%' },
  meter: { width: '60%' },
  name: { paddingHorizontal: space.sm, paddingVertical: space.xs },
}));
