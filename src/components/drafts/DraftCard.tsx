import { excerptOf } from '@hk-life-q/rules';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { CategoryChip } from '@/components/ui/category-chip';
import { IconButton } from '@/components/ui/icon-button';
import { StatusChip } from '@/components/ui/status-chip';
import { Text } from '@/components/ui/text';
import { type LocalDraft, nameOf } from '@/lib/drafts/draft';
import { useDates } from '@/lib/i18n/dates';

import { SyncLabel } from './SyncLabel';

const EXCERPT_CHARACTERS = 120;

type DraftCardProps = { draft: LocalDraft; onDelete: () => void };

export function DraftCard({ draft, onDelete }: DraftCardProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dates = useDates();
  const { category, title, body, images } = draft.content;
  const heading = excerptOf(title, EXCERPT_CHARACTERS);
  const excerpt = excerptOf(body, EXCERPT_CHARACTERS);
  const when = dates.relative(new Date(draft.editedAt).toISOString());
  return (
    <View>
      <Card onPress={() => navigate('Ask', { draftId: draft.copyId })}>
        <View className="mr-9 flex-row flex-wrap items-center gap-1.5">
          {category && <CategoryChip category={category} />}
          <StatusChip status="draft" />
        </View>
        <View className="gap-0.5">
          <Text
            variant="strong"
            numberOfLines={3}
            color={heading ? undefined : 'muted-foreground'}
          >
            {heading || t('drafts.untitled')}
          </Text>
          {excerpt !== '' && (
            <Text variant="muted" numberOfLines={2}>
              {excerpt}
            </Text>
          )}
        </View>
        <View className="flex-row items-end gap-3">
          <View className="flex-1">
            <SyncLabel draft={draft} />
          </View>
          <Text variant="caption" className="max-w-[50%] text-right">
            {images.length > 0
              ? `${t('questions.photos', { count: images.length })} · ${when}`
              : when}
          </Text>
        </View>
      </Card>
      <IconButton
        icon={Trash}
        className="absolute right-1.5 top-1.5"
        label={t('drafts.delete', {
          name: nameOf(draft.content) || t('drafts.untitled'),
        })}
        onPress={onDelete}
      />
    </View>
  );
}
