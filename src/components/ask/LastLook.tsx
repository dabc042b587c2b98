import { tidyText } from '@hk-life-q/rules';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PrivateImage } from '@/components/images/PrivateImage';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CategoryChip } from '@/components/ui/category-chip';
import { Text } from '@/components/ui/text';
import { useUrgentNeeds } from '@/hooks/ask/use-urgent-needs';
import { useMember } from '@/hooks/auth/use-me';
import type { DraftContent } from '@/lib/drafts/draft';
import { imagePath } from '@/lib/images/uploads';
import { announce } from '@/lib/ui/host';

import { PrivateDetails, privateDetailsOf } from './PrivateDetails';
import { UrgentHelp } from './UrgentHelp';

type LastLookProps = {
  form: UseFormReturn<DraftContent>;
  isPublishing: boolean;
  onPublish: () => void;
  onBack: () => void;
};

/** What is about to become public, and what in it perhaps should not. */
export function LastLook({
  form,
  isPublishing,
  onPublish,
  onBack,
}: LastLookProps) {
  const { t } = useTranslation();
  const { displayName } = useMember();
  const [category, title, body, images] = useWatch({
    control: form.control,
    name: ['category', 'title', 'body', 'images'],
  });
  const [hasMasked, setHasMasked] = useState(false);
  const details = privateDetailsOf({ category, title, body, images });
  const isUrgent = useUrgentNeeds(form).length > 0;
  const isRisky = details.length > 0;
  const undescribed = images.filter(({ altText }) => !tidyText(altText)).length;

  function mask(): void {
    details.forEach(({ name, masked }) => form.setValue(name, masked));
    setHasMasked(true);
    announce(t('ask.private.masked'));
  }

  return (
    <View className="gap-3">
      {/* Hotlines need its room more. */}
      {!isUrgent && (
        <Card>
          <View className="flex-row">
            {category && <CategoryChip category={category} />}
          </View>
          <Text variant="strong">{tidyText(title)}</Text>
          <Text variant="muted" numberOfLines={3}>
            {tidyText(body)}
          </Text>
          {images.length > 0 && (
            <View className="flex-row gap-2">
              {images.map(({ id }) => (
                <PrivateImage
                  key={id}
                  url={`${imagePath(id)}/thumbnail`}
                  keptId={id}
                  className="h-14 w-14 rounded-lg"
                />
              ))}
            </View>
          )}
          {undescribed > 0 && (
            <Text variant="caption">
              {t('ask.lastLook.undescribed', { count: undescribed })}
            </Text>
          )}
        </Card>
      )}
      <Banner
        icon={Globe}
        message={t('ask.lastLook.public', { name: displayName })}
      />
      {isRisky && <PrivateDetails details={details} />}
      {hasMasked && <Banner kind="success" message={t('ask.private.masked')} />}
      <UrgentHelp form={form} />
      <View className="gap-2">
        {/* One button turns from masking to publishing, so the focus stays on it. */}
        <Button
          icon={isRisky ? EyeOff : undefined}
          label={t(isRisky ? 'ask.private.mask' : 'ask.lastLook.publish')}
          pending={isPublishing && !isRisky}
          disabled={isPublishing && isRisky}
          onPress={isRisky ? mask : onPublish}
        />
        {isRisky && (
          <Button
            variant="outline"
            label={t('ask.private.publishAnyway')}
            pending={isPublishing}
            onPress={onPublish}
          />
        )}
        <Button
          variant="ghost"
          label={t('ask.lastLook.back')}
          disabled={isPublishing}
          onPress={onBack}
        />
      </View>
    </View>
  );
}
