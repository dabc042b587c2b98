import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import type { EmptyStateProps } from '@/components/ui/empty-state';
import type { SearchRequest } from '@/hooks/search/use-search';

/** A search that finds nothing becomes the start of a question. */
export function useNoResults({
  q,
  category,
}: SearchRequest): Required<Pick<EmptyStateProps, 'action'>> & EmptyStateProps {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return {
    icon: SearchX,
    title: t('search.noResults'),
    hint: t('search.askHint'),
    action: {
      label: t('search.ask'),
      onPress: () => navigate('Ask', { title: q, category }),
    },
  };
}
