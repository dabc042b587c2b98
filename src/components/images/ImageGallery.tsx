import type { MediaItem } from '@hk-life-q/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

import { ImageViewer } from './ImageViewer';
import { PrivateImage } from './PrivateImage';

const GRID_SHAPE = 4 / 3;
const TALLEST_SHAPE = 2 / 3;
const WIDEST_SHAPE = 16 / 9;

/** A lone image keeps its shape, so that a page is seen whole, and is no taller than a 4:3 one. */
function frameOfLone({ width, height }: MediaItem): ViewStyle {
  const shape = width && height ? width / height : GRID_SHAPE;
  const aspectRatio = Math.min(Math.max(shape, TALLEST_SHAPE), WIDEST_SHAPE);
  return {
    aspectRatio,
    width: `${Math.min(aspectRatio / GRID_SHAPE, 1) * 100}%`,
  };
}

type ImageGalleryProps = { images: readonly MediaItem[] };

/** Published images with their alt texts. Each opens the full-screen viewer. */
export function ImageGallery({ images }: ImageGalleryProps) {
  const { t } = useTranslation();
  const [viewed, setViewed] = useState<number>();
  const total = images.length;
  if (total === 0) {
    return null;
  }
  return (
    <View className="-m-1 flex-row flex-wrap">
      {images.map((image, index) => (
        <Touchable
          key={image.id}
          aria-label={t(image.altText ? 'images.described' : 'images.place', {
            number: index + 1,
            total,
            altText: image.altText,
          })}
          className={total === 1 ? 'w-full gap-1 p-1' : 'w-1/2 gap-1 p-1'}
          onPress={() => setViewed(index)}
        >
          <PrivateImage
            url={image.thumbnailUrl ?? image.url}
            className="rounded-xl border border-border"
            style={
              total === 1 ? frameOfLone(image) : { aspectRatio: GRID_SHAPE }
            }
          />
          {image.altText ? (
            <Text variant="caption">{image.altText}</Text>
          ) : null}
        </Touchable>
      ))}
      {viewed !== undefined && (
        <ImageViewer
          images={images}
          first={viewed}
          onClose={() => setViewed(undefined)}
        />
      )}
    </View>
  );
}
