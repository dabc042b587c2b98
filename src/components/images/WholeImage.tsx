import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { Spinner } from '@/components/ui/spinner';
import { useImageAddress } from '@/hooks/images/use-image-address';

import { Zoomable, type ZoomableProps } from './Zoomable';

type WholeImageProps = Omit<ZoomableProps, 'children'> & {
  url: string;
  keptId?: string;
};

/** The viewer shows its description beneath. */
export function WholeImage({ url, keptId, ...gestures }: WholeImageProps) {
  const { t } = useTranslation();
  const { uri, failed, retry } = useImageAddress(url, keptId);
  if (failed) {
    return (
      <EmptyState
        icon={ImageOff}
        tone="neutral"
        title={t('states.errorTitle')}
        action={{
          label: t('common.retry'),
          variant: 'secondary',
          onPress: retry,
        }}
        className="flex-1 justify-center py-0"
      />
    );
  }
  return (
    <Zoomable {...gestures}>
      {uri ? (
        <Image
          aria-hidden
          source={{ uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Spinner color="muted-foreground" className="flex-1" />
      )}
    </Zoomable>
  );
}
