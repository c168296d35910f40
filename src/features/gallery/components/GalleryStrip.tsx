import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { failedWith } from '../../../netbox/failure';
import { imagesOf } from '../../../netbox/records/images';
import type { RecordRef } from '../../../netbox/records/model';
import { space } from '../../../shared/theme';
import { UnloadedSection, useResource, useStack } from '../../../workspace';
import { namedPlaceText } from '../wording';
import { Thumbnail, THUMBNAIL_WIDTH } from './Thumbnail';

const STEP = THUMBNAIL_WIDTH + space.sm;

/** A record's images in a row. Most records have none, so it holds no place while it loads. */
export function GalleryStrip({ record: { type, id } }: { record: RecordRef }) {
  const { t } = useTranslation();
  const stack = useStack();
  const reading = useResource(imagesOf({ type, id }));
  const [firstInView, setFirstInView] = useState(0);
  const [countInView, setCountInView] = useState(1);
  const { value: images, failure } = reading;

  if (!images && failure && !failedWith(failure, 'forbidden')) {
    return <UnloadedSection title={t('gallery.title')} reading={reading} />;
  }
  if (!images?.length) return null;

  return (
    <View
      role="group"
      aria-label={t('gallery.title')}
      onLayout={event => setCountInView(Math.ceil(event.nativeEvent.layout.width / STEP))}
      style={styles.strip}
    >
      <FlatList
        horizontal
        data={images}
        keyExtractor={image => String(image.id)}
        getItemLayout={(_, index) => ({ index, length: STEP, offset: space.md + STEP * index })}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        onScroll={event => setFirstInView(Math.round(event.nativeEvent.contentOffset.x / STEP))}
        contentContainerStyle={styles.row}
        renderItem={({ item, index }) => (
          <View style={styles.cell}>
            <Thumbnail
              image={item}
              label={namedPlaceText(item, index, images.length)}
              wanted={index >= firstInView - 1 && index <= firstInView + countInView}
              onPress={() => stack.navigate('Gallery', { record: { type, id }, imageId: item.id })}
            />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // It scrolls through the page's margins, to the edges of the screen.
  strip: { marginTop: space.md, marginHorizontal: -space.md },
  row: { paddingLeft: space.md, paddingRight: space.xs },
  cell: { width: STEP },
});
