import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { ImageAttachment } from '../../../netbox/records/images';
import { space } from '../../../shared/theme';
import { Notice, Text } from '../../../shared/ui';
import type { Pager } from '../hooks/usePager';
import { usePicture, type Picture, type Progress } from '../hooks/usePicture';
import { bytesText, faultNotice } from '../wording';
import { DownloadMeter } from './DownloadMeter';
import { Photo, type PhotoProps } from './Photo';

export interface SlideProps extends Omit<PhotoProps, 'picture' | 'label'> {
  image: ImageAttachment;
  isCurrent: boolean;
  pager: Pager;
  onPicture(imageId: number, picture: Picture | undefined): void;
  onRetry(): void;
}

/** One page of the viewer: the image, its download, or why it is not there. */
export function Slide({ image, isCurrent, pager, onPicture, onRetry, ...photo }: SlideProps) {
  const { t } = useTranslation();
  const { picture, progress, fault, retry } = usePicture(image);
  useEffect(() => onPicture(image.id, picture), [image.id, onPicture, picture]);

  const { index } = photo;
  const { position, step } = pager;
  const place = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * step }],
  }));

  const tryAgain = {
    label: t('common.retry'),
    onPress() {
      retry();
      onRetry();
    },
  };

  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.slide, place]}>
      {picture && <Photo {...photo} picture={picture} label={image.name} />}
      {progress && <Download {...progress} />}
      {fault && isCurrent && (
        <Notice {...faultNotice(fault)} action={fault.kind === 'tooLarge' ? undefined : tryAgain} />
      )}
    </Animated.View>
  );
}

function Download({ received, total }: Progress) {
  const { t } = useTranslation();
  return (
    <View style={styles.download}>
      <DownloadMeter received={received} total={total} />
      <Text variant="caption" tone="muted" style={styles.amount}>
        {total
          ? t('gallery.received', { received: bytesText(received), total: bytesText(total) })
          : bytesText(received)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  slide: { position: 'absolute', width: '100%', height: '100%', justifyContent: 'center' },
  download: { width: '50%', alignSelf: 'center', gap: space.md },
  amount: { textAlign: 'center' },
});
