import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { usePushPermission } from '@/hooks/push/use-push';
import { changeSettings, useSettingsStore } from '@/stores/settings-store';

type PushOfferProps = { className?: string };

/** Stands where its use is plain, and only until it is answered: the system prompts just once. */
export function PushOffer({ className }: PushOfferProps) {
  const { t } = useTranslation();
  const { isAllowed, request } = usePushPermission();
  const wasOffered = useSettingsStore(settings => settings.pushOffered);
  if (isAllowed !== false || wasOffered) {
    return null;
  }
  return (
    <Banner
      icon={BellRing}
      message={t('inbox.push.offer')}
      className={className}
    >
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          variant="quiet"
          size="sm"
          label={t('inbox.push.notNow')}
          onPress={() => changeSettings({ pushOffered: true })}
        />
        <Button
          variant="outline"
          size="sm"
          label={t('inbox.push.turnOn')}
          onPress={request}
        />
      </View>
    </Banner>
  );
}
