import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useConnectionStatus } from '@/hooks/realtime/use-connection-status';
import { useSpokenOnIos } from '@/hooks/ui/use-spoken-on-ios';

/** Shows while the live connection is down. */
export function ReconnectingBar() {
  const { t } = useTranslation();
  const isDown = useConnectionStatus() === 'reconnecting';
  const message = isDown ? t('states.reconnecting') : undefined;
  useSpokenOnIos(message);
  return (
    <View aria-live="polite">
      {message && (
        <View className="items-center bg-amber-soft px-4 py-1">
          <Text variant="label" color="amber">
            {message}
          </Text>
        </View>
      )}
    </View>
  );
}
