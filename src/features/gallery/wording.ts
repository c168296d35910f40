import { t } from '../../i18n';
import { failureText } from '../../netbox/failureText';
import type { ImageAttachment } from '../../netbox/records/images';
import { dotted, numberText } from '../../shared/format';
import type { IconName } from '../../shared/ui';
import type { ImageFault, Picture } from './hooks/usePicture';

export function bytesText(bytes: number) {
  if (bytes < 1000) return t('gallery.units.bytes', { amount: bytes });
  const kilobytes = Math.round(bytes / 1000);
  if (kilobytes < 1000) return t('gallery.units.kilobytes', { amount: kilobytes });
  return t('gallery.units.megabytes', { amount: (bytes / 1e6).toFixed(1) });
}

/** The file itself knows best: NetBox ignores EXIF rotation, and 4.6.0 gives no bytes. */
export function sizeText(image: ImageAttachment, picture: Picture | undefined) {
  const { width, height, bytes } = picture ?? image;
  return dotted(
    width && height ? t('gallery.pixels', { width, height }) : null,
    bytes ? bytesText(bytes) : null,
  );
}

const place = (index: number, count: number) => ({
  number: numberText(index + 1),
  total: numberText(count),
});

export const placeText = (index: number, count: number) => t('gallery.place', place(index, count));

export const namedPlaceText = ({ name }: ImageAttachment, index: number, count: number) =>
  t('gallery.namedPlace', { name, ...place(index, count) });

export function faultNotice(fault: ImageFault): { icon: IconName; title: string; advice: string } {
  if (fault.kind === 'offline') {
    return { icon: 'cloud_off', ...t('gallery.notStored', { returnObjects: true }) };
  }
  const icon = 'broken_image';
  if (fault.kind === 'unshowable') {
    return { icon, ...t('gallery.unshowable', { returnObjects: true }) };
  }
  const { title, advice } = failureText(fault);
  return { icon, advice, title: fault.kind === 'tooLarge' ? t('gallery.tooLarge', fault) : title };
}
