import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useImageAddress } from '@/hooks/images/use-image-address';
import { cn } from '@/lib/ui/cn';

type PrivateImageProps = Pick<ViewProps, 'className' | 'style'> & {
  url: string;
  /** The id under which this device may hold its own copy. */
  keptId?: string;
};

/** A thumbnail fetched with the reader's sign-in. The control around it carries the label. */
export function PrivateImage({
  url,
  keptId,
  className,
  style,
}: PrivateImageProps) {
  const { t } = useTranslation();
  const { uri, failed } = useImageAddress(url, keptId);
  return (
    <View
      aria-hidden
      className={cn(
        'items-center justify-center gap-1 overflow-hidden bg-muted',
        className,
      )}
      style={style}
    >
      {uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
      {failed && (
        <>
          <Icon as={ImageOff} color="muted-foreground" />
          <Text variant="caption">{t('images.unavailable')}</Text>
        </>
      )}
      {!uri && !failed && <Spinner color="muted-foreground" />}
    </View>
  );
}
