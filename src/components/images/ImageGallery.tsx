import type { MediaItem } from '@hk-life-q/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

import { ImageViewer } from './ImageViewer';
import { PrivateImage } from './PrivateImage';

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
      {images.map(({ id, url, thumbnailUrl, altText }, index) => (
        <Touchable
          key={id}
          aria-label={t(altText ? 'images.described' : 'images.place', {
            number: index + 1,
            total,
            altText,
          })}
          className={total === 1 ? 'w-full gap-1 p-1' : 'w-1/2 gap-1 p-1'}
          onPress={() => setViewed(index)}
        >
          <PrivateImage
            url={thumbnailUrl ?? url}
            className="aspect-[4/3] w-full rounded-xl border border-border"
          />
          {altText ? <Text variant="caption">{altText}</Text> : null}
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
