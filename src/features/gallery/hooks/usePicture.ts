import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { Failure, type Cause } from '../../../netbox/failure';
import { fileNameOf, type ImageAttachment } from '../../../netbox/records/images';
import { useReachable, useWorkspace } from '../../../workspace';
import type { Size } from '../geometry';

/** An image's file on the phone. Its size is in pixels, the right way up. */
export interface Picture extends Size {
  uri: string;
  bytes: number;
  /** For a view that could not draw it. */
  onError(): void;
}

export type ImageFault = Cause | { kind: 'unshowable' };

export interface Progress {
  received: number;
  total: number | null;
}

/** At most one is set. With none, the phone's folder has not answered yet. */
interface PictureState {
  picture?: Picture;
  progress?: Progress;
  fault?: ImageFault;
}

/** Gives null for a file that is no image, which iOS reports as a size of zero. */
const measure = (uri: string) =>
  new Promise<Size | null>(resolve =>
    Image.getSize(
      uri,
      (width, height) => resolve(width > 0 && height > 0 ? { width, height } : null),
      () => resolve(null),
    ),
  );

/**
 * Brings an image onto the phone while it is wanted and its screen is in view. The file is looked
 * for again whenever the screen or the server comes back, since it may have been cleared away.
 */
export function usePicture(image: ImageAttachment, wanted = true) {
  const { openImage } = useWorkspace();
  const isWatched = useIsFocused() && wanted;
  const url = useReachable() ? image.imageUrl : null;
  const name = fileNameOf(image);
  const [state, setState] = useState<PictureState>({});
  const [retries, setRetries] = useState(0);

  useEffect(() => {
    if (!isWatched) return;
    const controller = new AbortController();
    const { signal } = controller;
    const show = (next: PictureState) => signal.aborted || setState(next);

    async function load() {
      const { uri, bytes, discard } = await openImage({
        url,
        name,
        signal,
        onProgress: (received, total) =>
          show({ progress: { received, total: total ?? image.bytes } }),
      });
      async function onError() {
        if (signal.aborted) return;
        await discard();
        show({ fault: { kind: 'unshowable' } });
      }
      const size = await measure(uri);
      if (size) show({ picture: { ...size, uri, bytes, onError } });
      else await onError();
    }

    load().catch((error: unknown) => {
      show({ fault: error instanceof Failure ? error.why : { kind: 'unshowable' } });
    });
    return () => controller.abort();
  }, [image.bytes, isWatched, name, openImage, retries, url]);

  return { ...state, retry: () => setRetries(retries + 1) };
}
