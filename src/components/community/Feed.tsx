import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';

import { ImageGallery } from '@/components/images/ImageGallery';
import { PagedList } from '@/components/states/PagedList';
import { Button } from '@/components/ui/button';
import { useFeed } from '@/hooks/community/use-feed';

import { RemarkCard } from './RemarkCard';

const PREVIEW_LINES = 8;

export function Feed() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <PagedList
      query={useFeed()}
      empty={{
        icon: Newspaper,
        tone: 'pink',
        title: t('community.emptyTitle'),
        hint: t('community.emptyHint'),
        action: {
          label: t('community.writeFirst'),
          onPress: () => navigate('NewPost'),
        },
      }}
      renderItem={post => (
        <RemarkCard type="post" remark={post} maxLines={PREVIEW_LINES}>
          <ImageGallery key={post.id} images={post.images} />
          <Button
            variant="ghost"
            size="sm"
            icon={MessageCircle}
            className="-mb-2 -ml-3 self-start"
            label={t('community.comments', { number: post.commentCount })}
            onPress={() => navigate('Post', { postId: post.id })}
          />
        </RemarkCard>
      )}
    />
  );
}
