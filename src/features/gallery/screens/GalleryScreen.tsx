import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { imagesOf } from '../../../netbox/records/images';
import { ThemeContext, themes } from '../../../shared/theme';
import { Notice, Screen } from '../../../shared/ui';
import { ScreenFailure, useResource, type RouteProps } from '../../../workspace';
import { Viewer } from '../components/Viewer';

/** A record's images, one at a time. It is dark in either theme, so that dim photos stand out. */
export function GalleryScreen({ route: { params }, navigation }: RouteProps<'Gallery'>) {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const reading = useResource(imagesOf(params.record));
  // By id, so that the same image stays in view when a refresh changes the list.
  const [imageId, setImageId] = useState(params.imageId);
  const images = reading.value ?? [];
  const image = images.find(({ id }) => id === imageId) ?? images[0];

  return (
    <ThemeContext value={themes.dark}>
      {focused && <StatusBar barStyle="light-content" />}
      {image ? (
        <Viewer
          images={images}
          image={image}
          // A signed URL expires, and only the list has a new one.
          onRetry={reading.retry}
          paging={{
            index: images.indexOf(image),
            count: images.length,
            onTurn: index => setImageId(images[index]?.id ?? image.id),
            onClose: () => navigation.isFocused() && navigation.goBack(),
          }}
        />
      ) : (
        <Screen back title={t('gallery.title')}>
          <ScreenFailure reading={reading} />
          {reading.value && <Notice icon="image" {...t('gallery.none', { returnObjects: true })} />}
          {!reading.value && !reading.failure && (
            <Notice icon="image" title={t('common.loading')} />
          )}
        </Screen>
      )}
    </ThemeContext>
  );
}
