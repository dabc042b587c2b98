import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FLOATING_SHADOW } from '@/lib/theme/theme';
import { capTextScale } from '@/lib/ui/host';

import { HotlineList } from './HotlineList';

/** The disc does not grow. */
const LABEL_CAP = capTextScale(11, 1.3);

export function EmergencyButton() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('emergency.buttonLabel')}
        feedback="grow"
        className="h-14 w-14 items-center justify-center gap-0.5 rounded-full bg-destructive"
        style={FLOATING_SHADOW}
        onPress={() => setOpen(true)}
      >
        <Icon as={Phone} color="destructive-foreground" />
        <Text
          numberOfLines={1}
          adjustsFontSizeToFit
          {...LABEL_CAP}
          className="text-2xs font-bold text-destructive-foreground"
        >
          {t('emergency.button')}
        </Text>
      </Touchable>
      <Sheet
        open={open}
        title={t('emergency.title')}
        onClose={() => setOpen(false)}
      >
        <HotlineList />
      </Sheet>
    </>
  );
}
